const { version } = require('../package.json');

const APPLICATION_ID = 'com.spinwell.app';
const BRAND_COLOR = '#0358A8';
const DARK_BRAND_COLOR = '#0B3563';

/**
 * The Expo config that the release and the development project root share.
 * @param {{ apiUrl?: string, setupUrl: string, assetDirectory?: string, googleServicesFile?: string }} options
 * `assetDirectory` is relative to the project root. `googleServicesFile` enables Android push.
 * @returns {import('expo/config').ExpoConfig}
 */
function createAppConfig({
  apiUrl,
  setupUrl,
  assetDirectory = './src/assets',
  googleServicesFile,
}) {
  const setupHost = new URL(setupUrl).hostname;
  return {
    name: 'Spinwell',
    slug: 'spinwell',
    scheme: 'spinwell',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    extra: { apiUrl, setupUrl },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSLocalNetworkUsageDescription:
          'Spinwell talks to your washer directly to connect it to your Wi-Fi.',
        NSLocationDefaultAccuracyReduced: true,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: true,
          NSExceptionDomains: {
            [setupHost]: { NSExceptionAllowsInsecureHTTPLoads: true },
          },
        },
      },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile,
      // A backup would copy the cached household data out of the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      // Added by the Expo template and by libraries, and unused.
      blockedPermissions: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: BRAND_COLOR,
          dark: { backgroundColor: DARK_BRAND_COLOR },
        },
      ],
      [
        'expo-notifications',
        { icon: `${assetDirectory}/notification-icon.png`, color: BRAND_COLOR },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Spinwell uses your approximate location to tell you whether laundry will dry outdoors.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      // The app is in English only, so its layout must not be mirrored.
      ['expo-localization', { supportsRTL: false }],
      '@react-native-community/datetimepicker',
      [require.resolve('./withSetupCleartext'), { setupHost }],
    ],
  };
}

module.exports = { createAppConfig };
