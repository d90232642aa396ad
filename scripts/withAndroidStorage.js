// An Expo config plugin for what Android may do with the app's files.
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const RULES_NAME = 'ridgebook_data_extraction_rules';

// A direct transfer to a new phone takes the database and the media, and leaves the sign-in. A cloud
// backup stops at 25 MB, so it gets neither.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <include domain="sharedpref" path="." />
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
`;

function editManifest(config) {
  const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:dataExtractionRules': `@xml/${RULES_NAME}`,
    'android:fullBackupContent': 'false',
  });
  // Up to Android 9, expo-image-picker opens the camera only with this permission.
  manifest['uses-permission'] = [
    ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== WRITE_STORAGE),
    {
      $: {
        'android:name': WRITE_STORAGE,
        'android:maxSdkVersion': '28',
        'tools:replace': 'android:maxSdkVersion',
      },
    },
  ];
  return config;
}

function writeRules(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, `${RULES_NAME}.xml`), RULES);
  return config;
}

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, editManifest), ['android', writeRules]);
