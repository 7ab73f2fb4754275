import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Moonstep Dev',
  slug: 'moonstep-dev',
  scheme: 'moonstep',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#16305A',
  icon: '../assets/icon.png',
  ios: {
    bundleIdentifier: 'app.moonstep.dev',
  },
  android: {
    package: 'app.moonstep.dev',
  },
  web: {
    output: 'single',
  },
  plugins: [
    [
      'expo-build-properties',
      {
        ios: {
          enableSceneSupport: true,
        },
      },
    ],
  ],
  extra: { apiPort: process.env.API_PORT ?? '8000' },
};

export default config;
