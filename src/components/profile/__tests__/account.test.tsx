import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCompany, buildUser, COMPANY_ID, COMPANY_PATH } from '@tests/builders/accounts';
import { buildLocalFile, buildMedia } from '@tests/builders/documents';
import { createFakeFilePicker, createFakeFileStore } from '@tests/fakes/files';
import { fakeSocket } from '@tests/fakes/socket';
import { buildErrorBody, buildPage, httpMock, listRequestBodies } from '@tests/httpMock';
import { fillField, pressButton, renderApp, selectOption, setServerReachable, terminateApp } from '@tests/renderApp';
import { listDevices } from '@/generated';
import { buildThreadKey } from '@/state/chat/services';
import { buildCompanyKey } from '@/state/companies';
import { buildMediaKey } from '@/state/files';
import { useSessionStore } from '@/state/session';

const SALARY = 'salary of 90,000';
const PAYROLL_KEY = [...buildCompanyKey(COMPANY_ID), 'payroll'];

const getSession = () => useSessionStore.getState().session!;

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Opens the profile of an owner whose device holds a payroll list and a payroll PDF. */
async function renderWithPayrollData() {
  const fileStore = createFakeFileStore();
  const { adapters } = await renderApp('/profile', { adapters: { fileStore } });
  await screen.findByText('Devices');
  getSession().queryClient.setQueryData(PAYROLL_KEY, SALARY);
  await fileStore.copyFile('file:///payroll.pdf', ['cache', 'users', 'user-owner', 'files', 'payroll.pdf']);
  await waitFor(async () => expect(await readStoredText()).toContain(SALARY));
  return { ...adapters, fileStore };
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByText('Get a code');
}

async function signInAsEmployee() {
  httpMock.onPost('/auth/verify').reply(200, { token: 'next-token', user: buildUser('employee') });
  httpMock.onGet('/me').reply(200, buildUser('employee'));
  httpMock.onGet('/companies').reply(200, buildPage([buildCompany('employee')]));
  await fillField('Phone number', '+79000000002');
  await pressButton('Get a code');
  await fillField('Code', '012345');
  await screen.findByRole('button', { name: 'Archive' });
}

beforeEach(() => {
  httpMock.onPost('/auth/sign-out').reply(204);
  httpMock.onPost('/auth/code').reply(200, { identifier: 'anna@example.com', resendAfterSeconds: 60 });
});

describe('sign-out', () => {
  test('revokes the session with its own token', async () => {
    await renderApp('/profile');
    await signOut();
    expect(httpMock.history.post).toMatchObject([
      { url: '/auth/sign-out', headers: { Authorization: 'Bearer token' } },
    ]);
  });

  test('leaves no session token, list, draft or file, even without a connection', async () => {
    httpMock.onPost('/auth/sign-out').networkError();
    const { tokenStore, fileStore } = await renderWithPayrollData();
    await getSession().storage.writeRecord('draft', 'Hello');
    await signOut();
    expect(await tokenStore.readToken()).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(fileStore.files.size).toBe(0);
  });

  test('discards a response that arrives after the next user has signed in', async () => {
    await renderApp('/profile');
    await screen.findByText('Devices');
    let deliverResponse!: (data: string) => void;
    const queryFn = () => new Promise((resolve) => (deliverResponse = resolve));
    void getSession().queryClient.prefetchQuery({ queryKey: PAYROLL_KEY, queryFn });
    await signOut();
    await signInAsEmployee();
    await act(async () => deliverResponse(SALARY));

    await waitFor(async () => expect(await readStoredText()).toContain('Zerno Coffee'));
    expect(await readStoredText()).not.toMatch(/user-owner|salary/);
    expect(getSession().queryClient.getQueryData(PAYROLL_KEY)).toBeUndefined();
  });

  test('keeps the next user signed in when the old token is refused late', async () => {
    let deliverResponse!: (response: [number, object]) => void;
    httpMock.onGet('/me/devices').reply(() => new Promise((resolve) => (deliverResponse = resolve)));
    await renderApp('/profile');
    await screen.findByText('Devices');
    const request = Promise.allSettled([listDevices()]);
    await signOut();
    await signInAsEmployee();
    deliverResponse([401, buildErrorBody('session_invalid')]);
    await act(() => request);
    expect(getSession().token).toBe('next-token');
  });

  test('names the two unsent files before it deletes them', async () => {
    const photos = ['a', 'b'].map((name) => buildLocalFile({ uri: `file:///picker/${name}`, mime: 'image/jpeg' }));
    await renderApp(`${COMPANY_PATH}/chat`, { adapters: { filePicker: createFakeFilePicker(photos) } });
    await setServerReachable(false);
    await pressButton(/^Attach/);
    await pressButton('Gallery');
    await pressButton('Send');
    await pressButton('Company');
    await pressButton('Sign out');
    expect(await screen.findByText('Not sent yet: 1 message with 2 files.')).toBeOnTheScreen();
  });
});

describe('sign-out without a connection', () => {
  async function signOutOffline() {
    const { adapters } = await renderApp('/profile');
    httpMock.onPost('/auth/sign-out').networkError();
    await setServerReachable(false);
    await signOut();
    httpMock.resetHistory();
    return adapters;
  }

  function expectRevocation() {
    const expectedRequest = { url: '/auth/sign-out', headers: { Authorization: 'Bearer token' } };
    return waitFor(() => expect(httpMock.history.post).toMatchObject([expectedRequest]));
  }

  test('revokes the session when the connection returns', async () => {
    await signOutOffline();
    httpMock.onPost('/auth/sign-out').reply(204);
    await setServerReachable(true);
    await expectRevocation();
  });

  test('revokes the session at the next start', async () => {
    const adapters = await signOutOffline();
    await terminateApp();
    httpMock.reset();
    httpMock.onPost('/auth/sign-out').reply(204);
    await renderApp('/', { role: null, adapters });
    await expectRevocation();
  });

  test('stays signed out after a restart', async () => {
    const adapters = await signOutOffline();
    await terminateApp();
    await renderApp('/', { role: null, adapters });
    expect(await screen.findByText('Get a code')).toBeOnTheScreen();
  });

  test.each([
    [204, []],
    [401, []],
    [503, ['token']],
  ])('after a retry with status %i, the stored tokens are %j', async (status, expectedTokens) => {
    const { tokenStore } = await signOutOffline();
    httpMock.onPost('/auth/sign-out').reply(status);
    await setServerReachable(true);
    await expectRevocation();
    expect(await tokenStore.readSignedOutTokens()).toEqual(expectedTokens);
  });

  test('keeps the next user signed in when the server refuses the old token', async () => {
    const { adapters } = await renderApp('/profile');
    await adapters.tokenStore.writeSignedOutTokens(['old-token']);
    httpMock.onPost('/auth/sign-out').reply(401, buildErrorBody('session_invalid'));
    await setServerReachable(false);
    await setServerReachable(true);
    await waitFor(async () => expect(await adapters.tokenStore.readSignedOutTokens()).toEqual([]));
    expect(getSession().token).toBe('token');
  });
});

test('a session that another device ends leaves no list or downloaded file', async () => {
  const { fileStore } = await renderWithPayrollData();
  await fakeSocket.receiveEvent('connect_error', new Error('session_invalid'));
  await screen.findByText('Get a code');
  expect(await readStoredText()).not.toContain(SALARY);
  expect(fileStore.files.size).toBe(0);
});

describe('access changes', () => {
  const OWNER_ACCESS = { [COMPANY_ID]: ['member', 'confidential', 'owner'] };

  async function changeAccess(permissionsByCompany: Record<string, string[]>) {
    httpMock.onGet('/me/access').reply(200, { permissionsByCompany });
    await fakeSocket.receiveEvent('connect', undefined);
    await waitFor(async () => {
      expect(await getSession().storage.readRecord('grantedAccess')).toEqual({ permissionsByCompany });
    });
  }

  beforeEach(() => {
    httpMock.onGet('/me/access').reply(200, { permissionsByCompany: { ...OWNER_ACCESS, 'company-2': ['member'] } });
  });

  test.each([
    ['removal', {}],
    ['demotion', { [COMPANY_ID]: ['member'] }],
  ])('%s deletes the data of a company that is not open', async (_change, permissionsByCompany) => {
    const { fileStore } = await renderWithPayrollData();
    await changeAccess(permissionsByCompany);
    expect(getSession().queryClient.getQueryData(PAYROLL_KEY)).toBeUndefined();
    expect(await readStoredText()).not.toContain(SALARY);
    expect(fileStore.files.size).toBe(0);
  });

  test('removal deletes the message that a draft quotes', async () => {
    await renderWithPayrollData();
    await getSession().storage.writeRecord(`draft:${COMPANY_ID}`, { body: 'Yes', quote: { text: SALARY } });
    await changeAccess({});
    expect(await readStoredText()).not.toContain(SALARY);
  });

  test('removal deletes the name of an opened file', async () => {
    await renderWithPayrollData();
    getSession().queryClient.setQueryData(buildMediaKey('media-1'), buildMedia());
    await changeAccess({});
    expect(getSession().queryClient.getQueryData(buildMediaKey('media-1'))).toBeUndefined();
  });

  test('removal from one company keeps the lists of another', async () => {
    await renderWithPayrollData();
    await changeAccess(OWNER_ACCESS);
    expect(await readStoredText()).toContain(SALARY);
  });

  test('promotion drops a thread that lacks the confidential messages', async () => {
    await renderWithPayrollData();
    getSession().queryClient.setQueryData(buildThreadKey('company-2'), {});
    await changeAccess({ ...OWNER_ACCESS, 'company-2': OWNER_ACCESS[COMPANY_ID] });
    expect(getSession().queryClient.getQueryData(buildThreadKey('company-2'))).toBeUndefined();
  });

  test('removal deletes a cached list across companies', async () => {
    await renderWithPayrollData();
    getSession().queryClient.setQueryData(['inbox'], [{ companyId: 'company-2' }]);
    await changeAccess(OWNER_ACCESS);
    expect(getSession().queryClient.getQueryData(['inbox'])).toBeUndefined();
  });
});

describe('profile', () => {
  test('tells the server the chosen language', async () => {
    httpMock.onPatch('/me').reply(200, buildUser('owner', { language: 'ru' }));
    await renderApp('/profile');
    await pressButton(/Language/);
    await selectOption('Русский');
    expect(await screen.findByText('Устройства')).toBeOnTheScreen();
    expect(listRequestBodies('patch', '/me')).toContainEqual({ language: 'ru' });
  });

  test('shows an e-mail address once its code is confirmed', async () => {
    httpMock.onPost('/me/identifiers').reply(200, buildUser('owner', { email: 'anna@example.com' }));
    await renderApp('/profile');
    await pressButton(/E-mail/);
    await fillField('E-mail address', 'Anna@example.com');
    await pressButton('Get a code');
    await fillField('Code', '012345');
    expect(await screen.findByRole('button', { name: /anna@example.com/ })).toBeOnTheScreen();
  });

  test('shows a changed name', async () => {
    httpMock
      .onPatch('/me', { displayName: 'Pavel Orlov' })
      .reply(200, buildUser('owner', { displayName: 'Pavel Orlov' }));
    await renderApp('/profile');
    await pressButton(/Pavel Gromov/);
    await fillField('Your name', 'Pavel Orlov');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: /Pavel Orlov/ })).toBeOnTheScreen();
  });

  test.each([
    ['manager', 1],
    ['tax', 0],
  ] as const)('shows the role %s %i links to the staff list', async (role, expectedCount) => {
    await renderApp('/staff/profile', { role });
    await screen.findByText('Devices');
    expect(screen.queryAllByRole('button', { name: 'Staff' })).toHaveLength(expectedCount);
  });

  test('uploads a picked photo', async () => {
    httpMock.onPost('/me/photo').reply(200, buildUser('owner', { photoMediaId: 'photo-1' }));
    await renderApp('/profile', {
      adapters: { filePicker: createFakeFilePicker([buildLocalFile({ mime: 'image/jpeg' })]) },
    });
    await pressButton('Add a photo');
    await pressButton('Gallery');
    expect(await screen.findByText('Change photo')).toBeOnTheScreen();
  });

  test('signs out another device after confirmation', async () => {
    const device = { id: 'device-2', deviceName: 'Pixel 9', createdAt: '2027-01-05T09:00:00Z', isCurrent: false };
    httpMock.onGet('/me/devices').reply(200, buildPage([device]));
    httpMock.onDelete('/me/devices/device-2').reply(204);
    await renderApp('/profile/devices');
    await pressButton('Sign out Pixel 9');
    await pressButton('End the session');
    await waitFor(() => expect(httpMock.history.delete).toHaveLength(1));
  });

  test('explains why the last owner cannot delete the account', async () => {
    httpMock.onDelete('/me').reply(409, buildErrorBody('last_owner', { companyName: 'Zerno Coffee' }));
    await renderApp('/profile');
    await pressButton('Delete account');
    await pressButton('Delete for good');
    expect(await screen.findByText(/^Zerno Coffee needs an owner/)).toBeOnTheScreen();
  });

  test('wipes the device after account deletion', async () => {
    httpMock.onDelete('/me').reply(204);
    await renderWithPayrollData();
    await pressButton('Delete account');
    await pressButton('Delete for good');
    await screen.findByText('Get a code');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
