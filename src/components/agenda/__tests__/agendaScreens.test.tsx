import { screen, waitFor } from '@testing-library/react-native';

import { buildUser, COMPANY_PATH } from '@tests/builders/accounts';
import { buildAgenda, buildDeadline, buildRequest } from '@tests/builders/agenda';
import { buildMessage, buildMessagePage } from '@tests/builders/messages';
import { fakeSocket } from '@tests/fakes/socket';
import { buildPage, httpMock, matchPath } from '@tests/httpMock';
import { pickDate, pressButton, renderApp, selectOption } from '@tests/renderApp';

const AGENDA_PATH = `${COMPANY_PATH}/agenda`;

describe('strip', () => {
  beforeEach(() => httpMock.onGet(matchPath(`${COMPANY_PATH}/messages`)).reply(200, buildMessagePage([])));

  test('counts payments and documents', async () => {
    httpMock.onGet(AGENDA_PATH).reply(200, buildAgenda([buildRequest()], { orderCount: 2 }));
    await renderApp(`${COMPANY_PATH}/chat`);
    expect(await screen.findByText('Needs you: 2 payments, 1 document')).toBeOnTheScreen();
  });

  test('updates when a request arrives', async () => {
    httpMock.onGet(AGENDA_PATH).reply(200, buildAgenda());
    await renderApp(`${COMPANY_PATH}/chat`);
    await screen.findByText('Nothing needs you');
    httpMock.onGet(AGENDA_PATH).reply(200, buildAgenda([buildRequest()]));
    const card = buildMessage(1, 'primary', { kind: 'system', documentRequest: buildRequest() });
    await fakeSocket.receiveEvent('message:new', card);
    expect(await screen.findByText('Needs you: 1 document')).toBeOnTheScreen();
  });
});

describe('agenda', () => {
  test('shows the progress of the month', async () => {
    httpMock.onGet(AGENDA_PATH).reply(200, buildAgenda([buildRequest()]));
    await renderApp(AGENDA_PATH);
    expect(await screen.findByText('8 of 9')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 89 });
  });

  test('shows why a document was returned', async () => {
    const request = buildRequest({ state: 'returned', returnReason: 'the stamp is cut off' });
    httpMock.onGet(AGENDA_PATH).reply(200, buildAgenda([request]));
    await renderApp(AGENDA_PATH);
    expect(await screen.findByText('Returned: the stamp is cut off')).toBeOnTheScreen();
  });

  test('offers a client employee no tax calendar', async () => {
    httpMock.onGet(AGENDA_PATH).reply(200, buildAgenda());
    await renderApp(AGENDA_PATH, { role: 'employee' });
    await screen.findByText('Nothing needs you');
    expect(screen.queryByText('Tax calendar')).not.toBeOnTheScreen();
  });
});

describe('deadlines', () => {
  test('says that a date without a production calendar may move', async () => {
    httpMock.onGet(`${COMPANY_PATH}/tax-calendar`).reply(200, { deadlines: [buildDeadline({ isProvisional: true })] });
    await renderApp(`${COMPANY_PATH}/calendar`);
    expect(await screen.findByText(/the date may move/)).toBeOnTheScreen();
  });

  test('opens the report form of an overdue deadline for staff', async () => {
    httpMock.onGet('/deadlines').reply(200, buildPage([buildDeadline({ state: 'overdue' })]));
    await renderApp('/staff/deadlines', { role: 'tax' });
    await pressButton(/VAT return/);
    expect(await screen.findByDisplayValue('VAT return')).toBeOnTheScreen();
  });
});

describe('export', () => {
  const mockSummary = (documentCount: number) =>
    httpMock
      .onGet(matchPath(`${COMPANY_PATH}/export-summary`))
      .reply(200, { documentCount, reportCount: 0, sizeBytes: documentCount * 1024 });

  test('shares the ZIP of the chosen dates', async () => {
    mockSummary(3);
    const { adapters } = await renderApp(`${COMPANY_PATH}/export`);
    await pickDate('From', '2025-03-01');
    await pressButton('Download · 3 KB');
    await waitFor(() => expect(adapters.fileStore.shareFile).toHaveBeenCalled());
    const [request] = jest.mocked(adapters.fileStore.downloadFile).mock.calls[0]!;
    expect(request.url).toContain(`${COMPANY_PATH}/export?dateFrom=2025-03-01`);
  });

  test('offers no download for an empty period', async () => {
    mockSummary(0);
    await renderApp(`${COMPANY_PATH}/export`);
    await screen.findByText(/no documents or reports/);
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });
});

test('the activity log shows who decided a payment and why', async () => {
  const entry = {
    id: 'entry-1',
    action: 'order_rejected',
    actor: buildUser(),
    actorRole: 'owner',
    subject: 'PrintPoint',
    amountKopecks: 690_000,
    reason: 'Already paid',
    createdAt: '2027-01-08T09:00:00Z',
  };
  httpMock.onGet(`${COMPANY_PATH}/activity?category=payments`).reply(200, buildPage([entry]));
  await renderApp(`${COMPANY_PATH}/activity`);
  await selectOption('Payments');
  expect(await screen.findByText('Reason: Already paid')).toBeOnTheScreen();
  expect(screen.getByText(/Pavel Gromov · Owner/)).toBeOnTheScreen();
});
