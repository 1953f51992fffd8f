const { withAndroidManifest } = require('expo/config-plugins');

/** Since Android 11, `canOpenURL` finds only the apps that the manifest names. The schemes are those of iOS. */
module.exports = function withAndroidSchemeQueries(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const queries = (manifestConfig.modResults.manifest.queries[0] ??= {});
    queries.intent ??= [];
    for (const scheme of config.ios.infoPlist.LSApplicationQueriesSchemes) {
      if (queries.intent.some(({ data }) => data?.[0].$['android:scheme'] === scheme)) continue;
      queries.intent.push({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      });
    }
    return manifestConfig;
  });
};
