const { version } = require('./package.json');
const { privacyManifest } = require('./scripts/privacyManifest');
const { serverSettings } = require('./scripts/serverSettings');

const APP_ID = 'app.ridgebook';
const CAMERA = 'Ridgebook uses the camera to photograph job sites, checks and receipts.';
const MICROPHONE = 'Ridgebook records sound with your job-site videos.';

module.exports = () => ({
  name: 'Ridgebook',
  slug: 'ridgebook',
  scheme: 'ridgebook',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: privacyManifest,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: '#006BE0',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './scripts/withAndroidStorage',
    './scripts/withoutBackgroundFetch',
    [
      'expo-camera',
      { cameraPermission: CAMERA, microphonePermission: MICROPHONE, barcodeScannerEnabled: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Ridgebook imports the photos that you choose as evidence, logos or receipts.',
        cameraPermission: CAMERA,
        microphonePermission: MICROPHONE,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Ridgebook stamps job-site photos with where they were taken.',
        // The module links Core Motion, and the App Store refuses that without a text.
        motionUsagePermission: 'Ridgebook does not read your motion activity.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F2F2F7',
        dark: { backgroundColor: '#0A0B10' },
      },
    ],
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    'expo-video',
  ],
  extra: { supabase: serverSettings(process.env) },
});
