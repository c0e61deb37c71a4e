import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { COMPANY_ID } from '@tests/builders/accounts';
import { buildLocalFile } from '@tests/builders/documents';
import { buildMessage } from '@tests/builders/messages';
import { createFakeFilePicker, createFakeFileStore } from '@tests/fakes/files';
import { fakeSocket } from '@tests/fakes/socket';
import { buildErrorBody, httpMock, matchPath } from '@tests/httpMock';
import { fillField, pressButton, renderApp, selectOption, setServerReachable, terminateApp } from '@tests/renderApp';
import { EMPTY_DRAFT } from '@/domain/chat/draft';
import { translateCode } from '@/i18n';
import { Drafts } from '@/state/chat/Drafts';
import { UserStorage } from '@/storage/UserStorage';

import { CHAT_PATH, findStatus, listSendRequests, sendText, serveThread } from './chatSupport';

describe('sending', () => {
  test('sends a photo with two taps', async () => {
    await renderApp(CHAT_PATH, { adapters: { filePicker: createFakeFilePicker([buildLocalFile()]) } });
    await pressButton('Take a photo');
    await pressButton('Send');
    await findStatus('Sent');
    expect(listSendRequests()).toMatchObject([{ attachments: [{ mediaId: 'media-1' }] }]);
  });

  test('keeps the thumbnail and the clock of an offline photo across a restart', async () => {
    const adapters = { filePicker: createFakeFilePicker([buildLocalFile()]), fileStore: createFakeFileStore() };
    await renderApp(CHAT_PATH, { adapters });
    await setServerReachable(false);
    httpMock.onPost(matchPath('/media')).networkError();
    await pressButton('Take a photo');
    await pressButton('Send');
    await findStatus('Waiting to send');
    await terminateApp();
    await renderApp(CHAT_PATH, { adapters });
    expect(await findStatus('Waiting to send')).toBeOnTheScreen();
    expect(await screen.findByTestId('thumbnail', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('shows one message without a clock when catch-up precedes the acknowledgement', async () => {
    fakeSocket.emitWithAck.mockReturnValue(new Promise(() => {}));
    await renderApp(CHAT_PATH);
    await sendText('Yes');
    await findStatus('Waiting to send');
    serveThread([buildMessage(1, 'owner', { body: 'Yes', clientTempId: listSendRequests()[0].clientTempId })]);
    await fakeSocket.receiveEvent('connect', undefined);
    await findStatus('Sent');
    expect(screen.getAllByText('Yes')).toHaveLength(1);
  });

  test('shows the progress of an upload', async () => {
    httpMock.onPost(matchPath('/media')).reply(({ onUploadProgress, signal }) => {
      onUploadProgress?.({ loaded: 40, total: 100, bytes: 40, lengthComputable: true });
      return new Promise((_resolve, reject) => signal?.addEventListener?.('abort', reject));
    });
    await renderApp(CHAT_PATH, { adapters: { filePicker: createFakeFilePicker([buildLocalFile()]) } });
    await pressButton('Take a photo');
    await pressButton('Send');
    expect(await screen.findByText('40%')).toBeOnTheScreen();
  });

  test('sends the text of a message without the file that the server refused', async () => {
    httpMock.onPost(matchPath('/media')).reply(422, buildErrorBody('file_processing_failed'));
    await renderApp(CHAT_PATH, { adapters: { filePicker: createFakeFilePicker([buildLocalFile()]) } });
    await pressButton('Take a photo');
    await sendText('Taxi receipt');
    expect(await screen.findByRole('alert')).toHaveTextContent(/receipt\.jpg/);
    await pressButton('Send without this file');
    await findStatus('Sent');
    expect(listSendRequests()).toMatchObject([{ body: 'Taxi receipt', attachments: [] }]);
  });

  test.each([
    ['an empty', { sizeBytes: 0 }, 'file_empty'],
    ['a disguised', { mime: 'text/html' }, 'file_type_unsupported'],
  ])('refuses %s file and keeps the typed text', async (_description, content, errorCode) => {
    const filePicker = createFakeFilePicker([buildLocalFile({ name: 'scan.pdf', ...content })]);
    await renderApp(CHAT_PATH, { adapters: { filePicker } });
    await fillField('Message', 'The lease');
    await pressButton('Attach files');
    await pressButton('Files');
    expect(await screen.findByText(translateCode('errors', errorCode))).toBeOnTheScreen();
    await pressButton('Close');
    await pressButton('Send');
    await findStatus('Sent');
    expect(listSendRequests()).toMatchObject([{ body: 'The lease', attachments: [] }]);
  });

  test('keeps a picked photo while staff leave the chat', async () => {
    await renderApp('/staff/clients', {
      role: 'tax',
      adapters: { filePicker: createFakeFilePicker([buildLocalFile()]) },
    });
    await pressButton(/Zerno Coffee/);
    await pressButton('Take a photo');
    await screen.findByRole('button', { name: /receipt\.jpg/ });
    await pressButton('Back');
    await pressButton(/Zerno Coffee/);
    expect(await screen.findByRole('button', { name: /receipt\.jpg/ })).toBeOnTheScreen();
  });

  test('lets a former owner clear the Confidential flag of their draft', async () => {
    await new Drafts(new UserStorage('user-employee')).writeDraft(COMPANY_ID, {
      ...EMPTY_DRAFT,
      body: 'Hello',
      isConfidential: true,
    });
    await renderApp(CHAT_PATH, { role: 'employee' });
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Confidential' }));
    await pressButton('Send');
    await waitFor(() => expect(listSendRequests()).toMatchObject([{ body: 'Hello', isConfidential: false }]));
  });

  test('sends a refused message on Retry', async () => {
    await renderApp(CHAT_PATH);
    await fillField('Message', 'Hello');
    fakeSocket.emitWithAck.mockResolvedValueOnce({ error: buildErrorBody('company_suspended') });
    await pressButton('Send');
    await findStatus('Not sent');
    await pressButton('Retry');
    expect(await findStatus('Sent')).toBeOnTheScreen();
  });

  test('sends while NetInfo reports no internet but the server answers', async () => {
    await renderApp(CHAT_PATH);
    const [notifyNetworkChange] = jest.requireMock('@react-native-community/netinfo').addEventListener.mock.lastCall;
    await act(async () => notifyNetworkChange({ isConnected: false, isInternetReachable: false }));
    await sendText('Hello');
    expect(await findStatus('Sent')).toBeOnTheScreen();
  });

  test('queues while the server does not answer, and sends once it does', async () => {
    await renderApp(CHAT_PATH);
    await setServerReachable(false);
    await sendText('Hello');
    await findStatus('Waiting to send');
    expect(screen.getByText('No connection. Will send once it is back')).toBeOnTheScreen();
    await setServerReachable(true);
    expect(await findStatus('Sent')).toBeOnTheScreen();
  });

  test('sends a task with its due date and topic', async () => {
    await renderApp(CHAT_PATH);
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Task' }));
    await pressButton('Due date');
    await pressButton(/^Tomorrow/);
    await pressButton('Topic');
    await selectOption('Tax');
    await sendText('Estimate the tax');
    await findStatus('Sent');
    expect(listSendRequests()).toMatchObject([{ isTask: true, taskDue: '2027-01-12', taskTopic: 'tax' }]);
  });

  test('prefills a confidential payroll task from a link', async () => {
    await renderApp(`${CHAT_PATH}?draft=Salary&taskTopic=payroll`);
    await pressButton('Send');
    await findStatus('Sent');
    expect(listSendRequests()).toMatchObject([{ body: 'Salary', taskTopic: 'payroll', isConfidential: true }]);
  });

  test('does not offer Confidential to a client employee', async () => {
    await renderApp(CHAT_PATH, { role: 'employee' });
    await screen.findByRole('checkbox', { name: 'Task' });
    expect(screen.queryByRole('checkbox', { name: 'Confidential' })).not.toBeOnTheScreen();
  });
});
