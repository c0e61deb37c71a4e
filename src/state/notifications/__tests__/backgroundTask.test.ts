import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildUser, COMPANY_PATH } from '@tests/builders/accounts';
import { buildRequest } from '@tests/builders/agenda';
import { buildMessage } from '@tests/builders/messages';
import { buildDemand, buildNotification, buildReport } from '@tests/builders/notices';
import { buildOrder } from '@tests/builders/orders';
import { buildBotJob } from '@tests/builders/payroll';
import { createFakeAdapters } from '@tests/fakes/adapters';
import { FakePushGateway } from '@tests/fakes/pushGateway';
import { buildPage, httpMock, matchPath } from '@tests/httpMock';
import type { Adapters } from '@/adapters';
import type { MessageResponse, NotificationKind, NotificationResponse } from '@/generated';
import { i18n } from '@/i18n';
import { writeLanguagePreference } from '@/storage/languagePreference';
import { writeSignedInUser } from '@/storage/signedInUser';

import { fetchNotificationsInBackground } from '../backgroundTask';

const CHAT_PATH = `${COMPANY_PATH}/chat?messageId=message-1`;
const notification = buildNotification(buildMessage(1));
let adapters: Adapters & { pushGateway: FakePushGateway };

async function runTask(unread: NotificationResponse[]) {
  httpMock.onGet(matchPath('/notifications')).replyOnce(200, buildPage(unread));
  await fetchNotificationsInBackground(adapters);
  return adapters.pushGateway.pushes;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
  adapters = { ...createFakeAdapters(), pushGateway: new FakePushGateway() };
  await adapters.tokenStore.writeToken('stored-token');
  await writeSignedInUser(buildUser());
});

test('authenticates with the stored token while no app is mounted', async () => {
  await runTask([]);
  expect(httpMock.history.get[0]?.headers?.Authorization).toBe('Bearer stored-token');
});

test('sends no request while signed out', async () => {
  await adapters.tokenStore.deleteToken();
  await runTask([]);
  expect(httpMock.history.get).toEqual([]);
});

test('shows nothing that was unread before the first run', async () => {
  expect(await runTask([notification])).toEqual([]);
});

describe('after the first run', () => {
  beforeEach(() => runTask([]));

  test.each<[NotificationKind, Partial<MessageResponse>, string, string]>([
    ['message', {}, 'Marina Orlova: Message 1', CHAT_PATH],
    ['bot_job', { botJob: buildBotJob({ employeeName: 'Anna' }) }, 'Document ready: Vacation · Anna', CHAT_PATH],
    [
      'document_request',
      { documentRequest: buildRequest(), body: 'December act' },
      'Document request: December act',
      `${COMPANY_PATH}/requests/request-1`,
    ],
    [
      'order',
      { order: buildOrder({ payee: 'Vector', amountKopecks: 150_00 }) },
      'Payment to approve: Vector · 150\u00A0₽',
      `${COMPANY_PATH}/orders/order-1`,
    ],
    ['demand', { demand: buildDemand(), body: 'Rent' }, 'Regulator demand: Rent', `${COMPANY_PATH}/demands/demand-1`],
    ['report', { report: buildReport() }, 'Report filed: VAT return · Q4 2026', `${COMPANY_PATH}/reports/report-1`],
  ])('formats a push of kind %s and links it to its item', async (kind, fields, body, path) => {
    const pushes = await runTask([buildNotification(buildMessage(1, 'primary', fields), { kind })]);
    expect(pushes).toMatchObject([{ kind, title: 'Zerno Coffee', body, path }]);
  });

  test('uses the language chosen in the profile', async () => {
    await writeLanguagePreference('ru');
    const message = buildMessage(1, 'tax', { report: buildReport({ title: '6-НДФЛ' }) });
    const [push] = await runTask([buildNotification(message, { kind: 'report' })]);
    expect(push?.body).toBe('Отчёт сдан: 6-НДФЛ · 4 квартал 2026');
  });

  test('does not repeat a push that the user dismissed', async () => {
    await runTask([notification]);
    await adapters.pushGateway.keepPushes([]);
    expect(await runTask([notification])).toEqual([]);
  });

  test('removes a push that is no longer unread', async () => {
    await runTask([notification]);
    expect(await runTask([])).toEqual([]);
  });

  test('shows no muted notification', async () => {
    expect(await runTask([{ ...notification, isMuted: true }])).toEqual([]);
  });

  test('discards a response that arrives after sign-out', async () => {
    httpMock.onGet(matchPath('/notifications')).replyOnce(async () => {
      await adapters.tokenStore.deleteToken();
      return [200, buildPage([notification])];
    });
    await fetchNotificationsInBackground(adapters);
    expect(adapters.pushGateway.pushes).toEqual([]);
  });
});
