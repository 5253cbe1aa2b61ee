import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Without a source map, hermesc keeps 1.5 MB of debug tables in the bytecode. React Native's Xcode
 * script requests one only when SOURCEMAP_FILE is set; its Gradle plugin does by default.
 */
const withIosSourceMap: ConfigPlugin = config =>
  withXcodeProject(config, modConfig => {
    modConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release'
    );
    return modConfig;
  });

export default withIosSourceMap;
