import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0A37F0';
const APPLICATION_ID = 'ru.ajour.app';

const config: ExpoConfig = {
  name: 'Ajour',
  slug: 'ajour',
  scheme: 'ajour',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  locales: {
    ru: {
      ios: {
        NSCameraUsageDescription: 'Камера нужна, чтобы фотографировать документы для бухгалтера.',
        NSFaceIDUsageDescription: 'Face ID подтверждает, что платёж согласовываете именно вы.',
        NSPhotoLibraryUsageDescription: 'Ажур отправляет только выбранные вами фото.',
      },
    },
  },
  plugins: [
    'expo-router',
    ['expo-local-authentication', { faceIDPermission: 'Face ID confirms that it is you who approves a payment.' }],
    ['expo-localization', { supportedLocales: ['ru', 'en'] }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera photographs documents for your accountant.',
        photosPermission: 'Ajour sends only the photos that you select.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
