const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];
const INTERNET = 'android.permission.INTERNET';

async function addInternetPermission(manifestPath) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = document.manifest['uses-permission'] ?? [];
  document.manifest['uses-permission'] = [
    ...permissions.filter(({ $ }) => $['android:name'] !== INTERNET),
    // A build type outranks the main manifest, whose entry is marked for removal.
    { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/** Gives debug builds the permission that `blockedPermissions` removes, so they can reach Metro. */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const sourceDirectory = path.join(androidConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        await addInternetPermission(path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'));
      }
      return androidConfig;
    },
  ]);
};
