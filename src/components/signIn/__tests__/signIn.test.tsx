import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildCompany, buildUser } from '@tests/builders/accounts';
import { createFakeAdapters } from '@tests/fakes/adapters';
import { buildErrorBody, buildPage, httpMock, listRequestBodies } from '@tests/httpMock';
import { fillField, pressButton, renderApp, selectOption, terminateApp } from '@tests/renderApp';
import { i18n } from '@/i18n';

const PHONE = '+79123456789';
const USER = buildUser('owner', { displayName: '' });

beforeEach(() => {
  httpMock.onPost('/auth/code').reply(200, { identifier: PHONE, resendAfterSeconds: 60 });
  httpMock.onPost('/auth/verify').reply(200, { token: 'new-token', user: USER });
  httpMock.onGet('/companies').reply(200, buildPage([]));
});

async function requestCode() {
  const app = await renderApp('/', { role: null });
  await fillField('Phone number', '8 912 345 67 89');
  await pressButton('Get a code');
  return app;
}

test('shows where the code went and when another can be sent', async () => {
  await requestCode();
  expect(await screen.findByText('+7 912 345-67-89')).toBeOnTheScreen();
  expect(screen.getByText(/^Send a new code in (1:00|0:\d\d)$/)).toBeOnTheScreen();
});

test("only Android's phone pad has a Send key", async () => {
  await renderApp('/', { role: null });
  const input = await screen.findByLabelText('Phone number');
  expect(input.props.enterKeyHint).toBe(Platform.OS === 'android' ? 'send' : undefined);
});

test('leads a new account to onboarding', async () => {
  await requestCode();
  await fillField('Code', '012345');
  expect(await screen.findByText('Send the application')).toBeOnTheScreen();
});

test('stores the token of the new session', async () => {
  const { adapters } = await requestCode();
  await fillField('Code', '012345');
  await waitFor(async () => expect(await adapters.tokenStore.readToken()).toBe('new-token'));
});

test('asks an invited user for their name', async () => {
  httpMock.onGet('/companies').reply(200, buildPage([buildCompany('employee')]));
  await requestCode();
  await fillField('Code', '012345');
  expect(await screen.findByText('Introduce yourself to the team')).toBeOnTheScreen();
});

test.each(['012345 ', '012 345', 'Код: 012345'])('verifies the pasted text %p once', async (text) => {
  await requestCode();
  const input = await screen.findByLabelText('Code');
  expect(input.props.maxLength).toBeUndefined();
  // Autofill can deliver the same text twice.
  await act(async () => [text, text].forEach((value) => fireEvent.changeText(input, value)));
  await screen.findByText('Send the application');
  expect(listRequestBodies('post', '/auth/verify')).toMatchObject([{ identifier: PHONE, code: '012345' }]);
});

test('offers the code field to SMS autofill', async () => {
  await requestCode();
  expect((await screen.findByLabelText('Code')).props.autoComplete).toMatch(/^(sms-otp|one-time-code)$/);
});

test('clears a wrong code and shows the error', async () => {
  httpMock.onPost('/auth/verify').reply(401, buildErrorBody('code_wrong'));
  await requestCode();
  await fillField('Code', '111111');
  expect(await screen.findByText('Wrong code. Check it and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test('keeps the code for a retry after a lost connection', async () => {
  httpMock.onPost('/auth/verify').networkError();
  await requestCode();
  await fillField('Code', '012345');
  await pressButton('Retry');
  expect(listRequestBodies('post', '/auth/verify')).toMatchObject([{ code: '012345' }, { code: '012345' }]);
});

test('shows the wait time after too many attempts', async () => {
  httpMock.onPost('/auth/verify').reply(429, buildErrorBody('too_many_attempts', { retryAfterSeconds: 179 }));
  await requestCode();
  await fillField('Code', '111111');
  expect(await screen.findByText(/^Send a new code in 2:\d\d$/)).toBeOnTheScreen();
});

test('sends a new code once the wait is over', async () => {
  httpMock.onPost('/auth/code').reply(200, { identifier: PHONE, resendAfterSeconds: 1 });
  await requestCode();
  await pressButton('Send a new code');
  await waitFor(() => expect(listRequestBodies('post', '/auth/code')).toHaveLength(2));
});

test('shows the wait time after too many codes and accepts an earlier code', async () => {
  httpMock.onPost('/auth/code').reply(429, buildErrorBody('too_many_codes', { retryAfterSeconds: 659 }));
  await requestCode();
  expect(await screen.findByText(/^You can request a new code in 10:\d\d$/)).toBeOnTheScreen();
  await pressButton('I already have a code');
  expect(await screen.findByText('Enter the code')).toBeOnTheScreen();
});

test('shows a refused identifier at its field', async () => {
  httpMock.onPost('/auth/code').reply(422, buildErrorBody('identifier_invalid'));
  await requestCode();
  expect(await screen.findByText('Check the phone number or e-mail address.')).toBeOnTheScreen();
});

test('deletes the token that an earlier installation left in the keychain', async () => {
  const { tokenStore } = createFakeAdapters();
  await tokenStore.writeToken('old-token');
  await renderApp('/', { role: null, adapters: { tokenStore } });
  await screen.findByText('Get a code');
  expect(await tokenStore.readToken()).toBeNull();
});

test('keeps a language that was chosen before sign-in after a restart', async () => {
  await renderApp('/', { role: null });
  await pressButton('Language');
  await selectOption('Русский');
  await terminateApp();
  await i18n.changeLanguage('en');
  await renderApp('/', { role: null });
  expect(await screen.findByText('Получить код')).toBeOnTheScreen();
});
