import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const INSERTIONS = [
  {
    // A restored activity has its original intent again, which would reopen an old file.
    tag: 'clear-restored-intent',
    anchor: /super\.onCreate\(/,
    newSrc: `    val historyFlag = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || historyFlag != 0) {
      intent.setData(null)
    }`
  },
  {
    // React Native drops a new intent that arrives before JavaScript has started.
    tag: 'store-new-intent',
    anchor: /override fun onCreate\(/,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`
  }
];

/** Corrects `Linking.getInitialURL` when Android restores the activity after process death. */
const withAndroidLaunchIntent: ConfigPlugin = config =>
  withMainActivity(config, modConfig => {
    for (const insertion of INSERTIONS) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modConfig.modResults.contents,
        offset: 0,
        comment: '//'
      }).contents;
    }
    return modConfig;
  });

export default withAndroidLaunchIntent;
