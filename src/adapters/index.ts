import { type ComponentType, createContext, use } from 'react';

import type { BackgroundScheduler } from './BackgroundScheduler';
import type { DatePicker } from './DatePicker';
import type { DeviceAuthenticator } from './DeviceAuthenticator';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { PdfViewProps } from './PdfView';
import type { PushGateway } from './PushGateway';
import type { TokenStore } from './TokenStore';

/** What the app needs from its surroundings. The entry point supplies the implementations. */
export interface Adapters {
  apiUrl: string;
  backgroundScheduler: BackgroundScheduler;
  datePicker: DatePicker;
  deviceAuthenticator: DeviceAuthenticator;
  filePicker: FilePicker;
  fileStore: FileStore;
  PdfView: ComponentType<PdfViewProps>;
  pushGateway: PushGateway;
  tokenStore: TokenStore;
  /** An extra control in the header of the sign-in screen. */
  SignInAccessory?: ComponentType;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersContext');
  return adapters;
}
