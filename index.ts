import '@expo/metro-runtime';

import Constants from 'expo-constants';

import { nativeAdapters } from '@/adapters/native';
import { registerApp } from '@/registerApp';

const apiUrl = Constants.expoConfig?.extra?.apiUrl as string | undefined;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set. For a development build, run "npm run dev"');

registerApp({ ...nativeAdapters, apiUrl });
