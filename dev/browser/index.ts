import '@expo/metro-runtime';

import { filePicker } from '@/adapters/native/filePicker';
import { registerApp } from '@/registerApp';

import { TestLoginPicker } from '../TestLoginPicker';
import { datePicker } from './datePicker';
import { deviceAuthenticator } from './deviceAuthenticator';
import { fileStore } from './fileStore';
import { backgroundScheduler, pushGateway } from './notifications';
import { PdfView } from './PdfView';
import { API_URL_KEY } from './storageKeys';
import { tokenStore } from './tokenStore';

registerApp({
  apiUrl: localStorage.getItem(API_URL_KEY) ?? 'http://127.0.0.1:8000',
  backgroundScheduler,
  datePicker,
  deviceAuthenticator,
  filePicker,
  fileStore,
  PdfView,
  pushGateway,
  tokenStore,
  SignInAccessory: TestLoginPicker,
});
