import '@expo/metro-runtime';

import { nativeAdapters } from '@/adapters/native';
import { registerApp } from '@/registerApp';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

registerApp({ ...nativeAdapters, apiUrl });
