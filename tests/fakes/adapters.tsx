import { TextInput } from 'react-native';

import type { Adapters } from '@/adapters';
import type { DatePickerProps } from '@/adapters/DatePicker';
import type { TokenStore } from '@/adapters/TokenStore';

import { FakePdfView } from './FakePdfView';
import { createFakeFilePicker, createFakeFileStore } from './files';
import { FakePushGateway } from './pushGateway';

function FakeDatePicker({ onChange }: DatePickerProps) {
  return <TextInput testID="date-picker" onChangeText={onChange} />;
}

function createFakeTokenStore(): TokenStore {
  let storedToken: string | null = null;
  let signedOutTokens: string[] = [];
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
    readSignedOutTokens: async () => signedOutTokens,
    writeSignedOutTokens: async (tokens) => void (signedOutTokens = tokens),
  };
}

export function createFakeAdapters(): Adapters {
  return {
    // Requests reach httpMock as bare paths.
    apiUrl: '',
    backgroundScheduler: { defineTask: jest.fn(), startTask: jest.fn(), stopTask: jest.fn() },
    datePicker: { presentation: 'dialog', View: FakeDatePicker },
    deviceAuthenticator: { confirmIdentity: jest.fn().mockResolvedValue(true) },
    filePicker: createFakeFilePicker(),
    fileStore: createFakeFileStore(),
    PdfView: FakePdfView,
    pushGateway: new FakePushGateway(),
    tokenStore: createFakeTokenStore(),
  };
}
