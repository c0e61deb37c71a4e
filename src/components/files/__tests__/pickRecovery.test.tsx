import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildCompany, COMPANY_PATH } from '@tests/builders/accounts';
import { buildRequest } from '@tests/builders/agenda';
import { buildAttachmentDetails, buildLocalFile } from '@tests/builders/documents';
import { createFakeFilePicker, createFakeFileStore } from '@tests/fakes/files';
import { httpMock } from '@tests/httpMock';
import { pressButton, renderApp, terminateApp } from '@tests/renderApp';
import type { FilePicker } from '@/adapters/FilePicker';
import type { FileStore } from '@/adapters/FileStore';
import type { Role } from '@/generated';

const CHAT_PATH = `${COMPANY_PATH}/chat`;
const PENDING_PHOTO = buildLocalFile({ name: 'pending.jpg' });

let adapters: { filePicker: jest.Mocked<FilePicker>; fileStore: FileStore };

const findPendingPhoto = () => screen.findByRole('button', { name: /pending\.jpg/ });

/** Opens a camera that never returns to this launch of the app. */
async function openCamera(buttonName = 'Take a photo') {
  adapters.filePicker.pickFiles.mockClear().mockReturnValue(new Promise(() => {}));
  adapters.filePicker.takePendingFiles.mockResolvedValueOnce([PENDING_PHOTO]);
  await pressButton(buttonName);
  await waitFor(() => expect(adapters.filePicker.pickFiles).toHaveBeenCalled());
}

async function openCameraForSecondPhoto() {
  await renderApp(CHAT_PATH, { adapters });
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: /receipt\.jpg/ });
  await pressButton('Attach files');
  await openCamera('Camera');
}

async function restartApp(role: Role = 'owner') {
  await terminateApp();
  await renderApp('/', { role, adapters });
}

beforeEach(() => {
  adapters = { filePicker: createFakeFilePicker([buildLocalFile()]), fileStore: createFakeFileStore() };
});

describe('after Android ends the app while the camera is open', () => {
  test.each(['owner', 'tax'] as const)('the role %s gets the photo in the composer of its company', async (role) => {
    httpMock.onGet('/companies/company-2').reply(200, buildCompany(role, { id: 'company-2', name: 'Nord Wood' }));
    await renderApp('/companies/company-2/chat', { role, adapters });
    await openCamera();
    await restartApp(role);
    expect(await findPendingPhoto()).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Nord Wood' })).toBeOnTheScreen();
  });

  test('the earlier photos of the draft return too', async () => {
    await openCameraForSecondPhoto();
    await restartApp();
    expect(await screen.findByRole('button', { name: /receipt\.jpg/ })).toBeOnTheScreen();
  });

  test('a confidential draft without text stays confidential', async () => {
    await renderApp(CHAT_PATH, { adapters });
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Confidential' }));
    await openCamera();
    await restartApp();
    await findPendingPhoto();
    expect(screen.getByRole('checkbox', { name: 'Confidential' })).toBeChecked();
  });

  test.each(['requests/request-1', 'resend/attachment-1'])('the form at %s reopens with every page', async (path) => {
    httpMock.onGet('/document-requests/request-1').reply(200, buildRequest());
    httpMock.onGet('/attachments/attachment-1').reply(200, buildAttachmentDetails({ reviewState: 'returned' }));
    await renderApp(`${COMPANY_PATH}/${path}`, { adapters });
    await pressButton('Take a photo');
    await screen.findByText('Page 1');
    await openCamera('Add a page');
    await restartApp();
    expect(await screen.findByText('Page 2')).toBeOnTheScreen();
  });

  test('another user does not get the photo', async () => {
    await renderApp(CHAT_PATH, { adapters });
    await openCamera();
    await restartApp('employee');
    await screen.findByLabelText('Message');
    expect(adapters.filePicker.takePendingFiles).not.toHaveBeenCalled();
  });
});

describe('after Android mounts the app again while the camera is open', () => {
  beforeEach(async () => {
    await openCameraForSecondPhoto();
    await screen.unmountAsync();
  });

  test('the draft has each photo once', async () => {
    await renderApp('/', { adapters });
    await findPendingPhoto();
    expect(screen.getAllByRole('button', { name: /receipt\.jpg/ })).toHaveLength(1);
  });

  test('a form does not wait for the interrupted pick', async () => {
    await renderApp('/', { adapters });
    await findPendingPhoto();
    await act(async () => router.push('/profile/name'));
    expect(await screen.findByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

test('a finished pick is not recovered at the next start', async () => {
  await renderApp(CHAT_PATH, { adapters });
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: /receipt\.jpg/ });
  await restartApp();
  await screen.findByLabelText('Message');
  expect(adapters.filePicker.takePendingFiles).not.toHaveBeenCalled();
});
