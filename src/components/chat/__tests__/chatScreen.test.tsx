import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { useReducedMotion } from 'react-native-reanimated';

import { buildUser, COMPANY_ID, COMPANY_PATH } from '@tests/builders/accounts';
import { buildAttachment } from '@tests/builders/documents';
import { buildMessage, buildMessagePage, buildTimestamp } from '@tests/builders/messages';
import { fakeSocket } from '@tests/fakes/socket';
import { buildPage, httpMock, matchPath } from '@tests/httpMock';
import { fillField, pressButton, renderApp, terminateApp } from '@tests/renderApp';

import * as messageText from '../message/MessageText';
import { CHAT_PATH, findStatus, listSendRequests, MESSAGES_PATH, sendText, serveThread } from './chatSupport';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

// Like the real list, this one renders only the rows near the viewport.
jest.mock('@shopify/flash-list', () => {
  const { PlainList } = jest.requireActual('@tests/fakes/PlainList');
  return { FlashList: (props: { data: unknown[] }) => <PlainList {...props} data={props.data.slice(-30)} /> };
});

async function openMenu(text: string) {
  await userEvent.longPress(await screen.findByText(text));
}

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
