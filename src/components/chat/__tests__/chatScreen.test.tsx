import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { buildUser, COMPANY_ID, COMPANY_PATH } from '@tests/builders/accounts';
import { buildAttachment, buildLocalFile, buildMedia } from '@tests/builders/documents';
import { buildMessage, buildMessagePage, buildTimestamp } from '@tests/builders/messages';
import { createFakeFilePicker, createFakeFileStore } from '@tests/fakes/files';
import { fakeSocket } from '@tests/fakes/socket';
import { buildErrorBody, buildPage, httpMock, matchPath } from '@tests/httpMock';
import { fillField, pressButton, renderApp, selectOption, setServerReachable, terminateApp } from '@tests/renderApp';
import * as Clipboard from 'expo-clipboard';
import { useReducedMotion } from 'react-native-reanimated';
import { EMPTY_DRAFT } from '@/domain/chat/draft';
import { addDays, getToday } from '@/domain/dates';
import type { MessageResponse, ReadState } from '@/generated';
import { translateCode } from '@/i18n';
import { Drafts } from '@/state/chat/Drafts';
import { UserStorage } from '@/storage/UserStorage';
import * as messageText from '../message/MessageText';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

// Like the real list, this one renders only the rows near the viewport.
jest.mock('@shopify/flash-list', () => {
  const { PlainList } = jest.requireActual('@tests/fakes/PlainList');
  return { FlashList: (props: { data: unknown[] }) => <PlainList {...props} data={props.data.slice(-30)} /> };
});

const CHAT_PATH = `${COMPANY_PATH}/chat`;
const MESSAGES_PATH = matchPath(`${COMPANY_PATH}/messages`);

function serveThread(messages: MessageResponse[], markers: Partial<ReadState> = {}) {
  const ownReadUntil = messages.at(-1)?.createdAt ?? null;
  const readState = { ownReadUntil, recipientReadUntil: null, confidentialRecipientReadUntil: null, ...markers };
  httpMock.onGet(MESSAGES_PATH).reply(200, buildMessagePage(messages));
  httpMock.onGet(`${COMPANY_PATH}/read-state`).reply(200, readState);
}

function listSendRequests() {
  return fakeSocket.emitWithAck.mock.calls.filter(([name]) => name === 'message:send').map(([, request]) => request);
}

async function sendText(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function openMenu(text: string) {
  await userEvent.longPress(await screen.findByText(text));
}

const findStatus = (status: string) => screen.findByRole('button', { name: new RegExp(`, ${status}$`) });

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  serveThread([]);
  httpMock.onPost(matchPath('/media')).reply(201, buildMedia());
  fakeSocket.emitWithAck.mockImplementation(async (_name, { body, clientTempId }) => ({
    message: buildMessage(100, 'owner', { body, clientTempId }),
  }));
});

describe('reading', () => {
  test('shows the author and the role once for a group of messages', async () => {
    serveThread([buildMessage(1, 'tax'), buildMessage(2, 'tax')]);
    await renderApp(CHAT_PATH);
    expect(await screen.findAllByText('Igor Sokolov')).toHaveLength(1);
    expect(screen.getByText('Tax')).toBeOnTheScreen();
  });

  test('puts the divider above the first unread message', async () => {
    const messages = [buildMessage(1), buildMessage(2)];
    serveThread(messages, { ownReadUntil: buildTimestamp(1) });
    httpMock.onGet(MESSAGES_PATH).reply(200, buildMessagePage(messages, { serverTime: buildTimestamp(600) }));
    await renderApp(CHAT_PATH);
    await screen.findByText('New messages');
    expect(screen.getByTestId('list')).toHaveTextContent(/Message 1.*New messages.*Message 2/);
  });

  test('marks an own message as read when the team reads it', async () => {
    serveThread([buildMessage(1, 'owner')]);
    await renderApp(CHAT_PATH);
    await findStatus('Sent');
    serveThread([buildMessage(1, 'owner')], { recipientReadUntil: buildTimestamp(1) });
    await fakeSocket.receiveEvent('read:update', { companyId: COMPANY_ID, userId: 'user-primary' });
    expect(await findStatus('Read')).toBeOnTheScreen();
  });

  test('shows who is typing until their message arrives', async () => {
    await renderApp(CHAT_PATH);
    await screen.findByText('No messages yet');
    await fakeSocket.receiveEvent('typing:update', { companyId: COMPANY_ID, user: buildUser('primary') });
    expect(screen.getByText('Marina is typing…')).toBeOnTheScreen();
    await fakeSocket.receiveEvent('message:new', buildMessage(1, 'primary'));
    expect(screen.getByText('Your accounting team')).toBeOnTheScreen();
  });

  test.each([
    [false, 'Message 2'],
    [true, ''],
  ])('with reduced motion %s, animates the entry of "%s"', async (isMotionReduced, expectedText) => {
    const getAnimatedText = () =>
      screen
        .getByTestId('list')
        .findAll(({ type, props }) => typeof type === 'string' && props.entering)
        .map((row) => within(row).getByText(/^Message/).props.children)
        .join();
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    serveThread([buildMessage(1)]);
    await renderApp(CHAT_PATH);
    await screen.findByText('Message 1');
    expect(getAnimatedText()).toBe('');
    await fakeSocket.receiveEvent('message:new', buildMessage(2));
    await screen.findByText('Message 2');
    expect(getAnimatedText()).toBe(expectedText);
  });

  test('opens a search result among its neighbors', async () => {
    httpMock
      .onGet(MESSAGES_PATH)
      .reply(({ url }) => [200, buildMessagePage([buildMessage(url?.includes('query=') ? 2 : 90)])]);
    const context = { items: [buildMessage(1), buildMessage(2)], hasOlder: false, hasNewer: true };
    httpMock.onGet('/messages/message-2/context').reply(200, context);
    await renderApp(CHAT_PATH);
    await pressButton('Search messages');
    await fillField('Words or a file name', '2');
    await pressButton(/Message 2/);
    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
    await pressButton(/^Jump to latest/);
    expect(await screen.findByText('Message 90')).toBeOnTheScreen();
  });

  test.each([
    ['fails', () => httpMock.onAny().networkError()],
    ['hangs', () => httpMock.onAny().reply(() => new Promise(() => undefined))],
  ])('shows the cached messages and the draft at a start when the network %s', async (_, mockNetwork) => {
    serveThread([buildMessage(1)]);
    await renderApp(CHAT_PATH);
    await screen.findByText('Message 1');
    await fillField('Message', 'Unfinished');
    await terminateApp();
    httpMock.resetHandlers();
    mockNetwork();
    await renderApp(CHAT_PATH);
    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('Unfinished')).toBeOnTheScreen();
  });

  test("replaces the composer of a suspended company with the manager's contacts", async () => {
    const membership = {
      id: 'membership-1',
      role: 'manager',
      user: buildUser('manager', { email: 'olga@example.com' }),
    };
    httpMock.onGet(matchPath(`${COMPANY_PATH}/memberships`)).reply(200, buildPage([membership]));
    await renderApp(CHAT_PATH, { company: { state: 'suspended' } });
    expect(await screen.findByRole('button', { name: 'olga@example.com' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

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
    await findStatus('Sent');
    expect(listSendRequests()).toMatchObject([{ body: 'Hello', isConfidential: false }]);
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
    const taskDue = addDays(getToday('Europe/Moscow'), 1);
    expect(listSendRequests()).toMatchObject([{ isTask: true, taskDue, taskTopic: 'tax' }]);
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

describe('message menu', () => {
  test('a reply to a confidential message is confidential', async () => {
    serveThread([buildMessage(1, 'payroll', { isConfidential: true })]);
    await renderApp(CHAT_PATH);
    await openMenu('Message 1');
    await pressButton('Reply');
    await sendText('Yes');
    await findStatus('Sent');
    expect(listSendRequests()).toMatchObject([{ replyToId: 'message-1', isConfidential: true }]);
  });

  test('copies the text', async () => {
    serveThread([buildMessage(1)]);
    await renderApp(CHAT_PATH);
    await openMenu('Message 1');
    await pressButton('Copy text');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Message 1');
  });

  test('deletes a message after saying that its files stay', async () => {
    const message = buildMessage(1, 'owner', { attachments: [buildAttachment()] });
    serveThread([message]);
    const deletedAt = buildTimestamp(2);
    httpMock.onDelete('/messages/message-1').reply(200, { ...message, deletedAt, updatedAt: deletedAt });
    await renderApp(CHAT_PATH);
    await openMenu('Message 1');
    await pressButton('Delete');
    expect(await screen.findByText(/Its files stay in the archive/)).toBeOnTheScreen();
    await pressButton('Delete');
    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('the team closes a task, and the bubble names who did', async () => {
    const task = buildMessage(1, 'owner', { isTask: true, taskState: 'open', assigneeRole: 'manager' });
    const closedTask = { ...task, taskState: 'done', taskClosedBy: buildUser('tax'), updatedAt: buildTimestamp(2) };
    serveThread([task]);
    httpMock.onPatch('/tasks/message-1', { state: 'done' }).reply(200, closedTask);
    await renderApp(CHAT_PATH, { role: 'tax' });
    await openMenu('Message 1');
    await pressButton('Close task');
    await waitFor(() => expect(httpMock.history.patch).toHaveLength(1));
    await fakeSocket.receiveEvent('message:update', closedTask);
    expect(await screen.findByText('Task done · Igor Sokolov')).toBeOnTheScreen();
  });
});

describe('in a thread of 10,000 messages', () => {
  // Each render of a row renders its text once.
  const renderText = jest.spyOn(messageText, 'MessageText');

  beforeEach(async () => {
    serveThread(
      Array.from({ length: 10_000 }, (_, index) => buildMessage(index, index % 3 === 1 ? 'owner' : 'primary')),
    );
    await renderApp(CHAT_PATH);
    await screen.findByText('Message 9999');
    await fillField('Message', 'H');
    renderText.mockClear();
  });

  test('a keystroke renders no row', async () => {
    await fillField('Message', 'He');
    expect(renderText).not.toHaveBeenCalled();
  });

  test('a new message renders itself and the previous row', async () => {
    await fakeSocket.receiveEvent('message:new', buildMessage(10_000));
    await screen.findByText('Message 10000');
    expect(renderText.mock.calls.map(([{ text }]) => text)).toEqual(['Message 9999', 'Message 10000']);
  });
});
