import '@expo/metro-runtime';

import Constants from 'expo-constants';

import { nativeAdapters } from '@/adapters/native';
import { registerApp } from '@/registerApp';

import { TestLoginPicker } from '../TestLoginPicker';

// The development server runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

registerApp({ ...nativeAdapters, apiUrl: `http://${hostname}:8000`, SignInAccessory: TestLoginPicker });
