import type { ExpoConfig } from 'expo/config';

// Expo evaluates this file without the app's TypeScript modules, so the tokens are repeated.
const BACKGROUND_COLOR = '#16305A';

const config: ExpoConfig = {
  name: 'Moonstep',
  slug: 'moonstep',
  version: '1.0.0',
  scheme: 'moonstep',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.moonstep',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.moonstep',
    // Without it, Android 12 and later deliver a timer's notification late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template and expo-file-system request these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BACKGROUND_COLOR,
        sounds: ['./assets/chime.wav'],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
