import path from 'node:path';
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Oatmile preview',
  slug: 'oatmile-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: {
    bundler: 'metro',
    output: 'single',
    // Expo resolves a relative favicon path against the working directory.
    favicon: path.join(__dirname, '../assets/icons/icon.png'),
  },
  experiments: { reactCompiler: true },
};

export default config;
