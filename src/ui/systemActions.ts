import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { showError, showSuccess } from './feedback';

export function openUrl(url: string): void {
  Linking.openURL(url).catch(showError);
}

export function callPhone(phone: string): void {
  openUrl(`tel:${phone}`);
}

export function composeEmail(address: string): void {
  openUrl(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`);
}

export function copyText(text: string, successText: string): void {
  setStringAsync(text).then(() => showSuccess(successText), showError);
}
