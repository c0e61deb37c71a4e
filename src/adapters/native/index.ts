import type { Adapters } from '..';
import { datePicker } from './datePicker';
import { tokenStore } from './tokenStore';

export const nativeAdapters: Omit<Adapters, 'apiUrl'> = {
  datePicker,
  tokenStore,
};
