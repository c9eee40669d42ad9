import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Alcove',
  slug: 'alcove',
  scheme: 'alcove',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
