import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';

const DEVELOPMENT_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW'
];

/**
 * Removes permissions through the release build type's manifest. `android.blockedPermissions`
 * applies to every build type, so it would disconnect development builds from Metro.
 */
const withAndroidReleasePermissions: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools'
            },
            'uses-permission': DEVELOPMENT_ONLY_PERMISSIONS.map(permission => ({
              $: { 'android:name': permission, 'tools:node': 'remove' }
            }))
          }
        }
      });
      return modConfig;
    }
  ]);

export default withAndroidReleasePermissions;
