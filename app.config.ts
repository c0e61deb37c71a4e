import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0A37F0';
const APPLICATION_ID = 'ru.ajour.app';
const NAMES = { en: 'Ajour', ru: 'Ажур' };
// The "Add" text is for Save Image in the share sheet.
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'The camera photographs documents for your accountant.',
    NSFaceIDUsageDescription: 'Face ID confirms that it is you who approves a payment.',
    NSPhotoLibraryAddUsageDescription: 'Ajour saves the document or QR code that you select to Photos.',
    NSPhotoLibraryUsageDescription: 'Ajour sends only the photos that you select.',
  },
  ru: {
    NSCameraUsageDescription: 'Камера нужна, чтобы фотографировать документы для бухгалтера.',
    NSFaceIDUsageDescription: 'Face ID нужен, чтобы подтвердить платёж могли только вы.',
    NSPhotoLibraryAddUsageDescription: 'Ажур сохранит выбранный документ или QR-код в «Фото».',
    NSPhotoLibraryUsageDescription: 'Ажур отправляет только выбранные вами фото.',
  },
};

const config: ExpoConfig = {
  name: NAMES.en,
  slug: 'ajour',
  scheme: 'ajour',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS.en },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  locales: {
    // Without a file of its own, English can resolve to the only translation in the iOS bundle.
    en: { ios: { CFBundleDisplayName: NAMES.en, ...PERMISSION_TEXTS.en } },
    ru: { ios: { CFBundleDisplayName: NAMES.ru, ...PERMISSION_TEXTS.ru }, android: { app_name: NAMES.ru } },
  },
  plugins: [
    // The first plugin's changes are applied last.
    './plugins/withMinimalPermissions',
    './plugins/withAndroidAccentColor',
    'expo-router',
    'expo-background-task',
    // Its backup rules keep files and databases out of Android's phone-to-phone transfer, which ignores allowBackup.
    'expo-secure-store',
    // An app built with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: ['ru', 'en'], supportsRTL: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-image-picker', { microphonePermission: false }],
  ],
};

// Expo CLI loads this module once, before it sets NODE_ENV and reads .env, and calls this function each time.
export default function buildConfig(): ExpoConfig {
  const apiUrl = String(process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');
  // Android refuses plain HTTP in a release build, and so does iOS outside the local network.
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error("A release build needs EXPO_PUBLIC_API_URL, set to the server's https:// address");
  }
  // A value that is inlined in the bundle would stay in Metro's cache after the variable changes.
  return { ...config, extra: { apiUrl } };
}
