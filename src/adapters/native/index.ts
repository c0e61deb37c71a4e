import type { Adapters } from '..';
import { backgroundScheduler } from './backgroundScheduler';
import { datePicker } from './datePicker';
import { deviceAuthenticator } from './deviceAuthenticator';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { PdfView } from './PdfView';
import { pushGateway } from './pushGateway';
import { tokenStore } from './tokenStore';

export const nativeAdapters: Omit<Adapters, 'apiUrl'> = {
  backgroundScheduler,
  datePicker,
  deviceAuthenticator,
  filePicker,
  fileStore,
  PdfView,
  pushGateway,
  tokenStore,
};
