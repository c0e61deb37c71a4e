import type { Adapters } from '..';
import { datePicker } from './datePicker';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { PdfView } from './PdfView';
import { tokenStore } from './tokenStore';

export const nativeAdapters: Omit<Adapters, 'apiUrl'> = {
  datePicker,
  filePicker,
  fileStore,
  PdfView,
  tokenStore,
};
