import { screen, waitFor } from '@testing-library/react-native';

import { buildCompany, buildMembership, buildUser, COMPANY_ID, COMPANY_PATH } from '@tests/builders/accounts';
import { fakeSocket } from '@tests/fakes/socket';
import { buildErrorBody, buildPage, httpMock, listRequestBodies, matchPath, type RequestMethod } from '@tests/httpMock';
import { fillField, pressButton, renderApp, selectOption } from '@tests/renderApp';
import type { CompanyResponse, Role } from '@/generated';

const MEMBERSHIPS_PATH = `${COMPANY_PATH}/memberships`;
const ALL_ROLES: Role[] = ['owner', 'employee', 'manager', 'primary', 'payroll', 'tax'];
const FEE: Partial<CompanyResponse> = {
  employeeCount: 5,
  monthlyOps: 0,
  monthlyFeeKopecks: 400_000,
  feeLines: [
    { kind: 'base', amountKopecks: 330_000 },
    { kind: 'employees', amountKopecks: 100_000 },
    { kind: 'adjustment', amountKopecks: -30_000 },
  ],
};

function mockMemberships(roles: Role[]) {
  httpMock.onGet(matchPath(MEMBERSHIPS_PATH)).reply(200, buildPage(roles.map((role) => buildMembership(role))));
}

function expectRequest(method: RequestMethod, path: string, body: unknown) {
  return waitFor(() => expect(listRequestBodies(method, path)).toMatchObject([body]));
}

beforeEach(() => mockMemberships(ALL_ROLES));

describe('onboarding', () => {
  async function submitApplication(inn: string) {
    await renderApp('/onboarding');
    await fillField('INN', inn);
    await fillField('Company name', 'Zerno');
    await pressButton('Industry');
    await selectOption('Catering');
    await fillField('Number of employees', '5');
    await fillField('Operations a month', '1 200');
    await pressButton('Send the application');
  }

  test.each(['12345678901', '123456789012'])('refuses the INN %s of an LLC beside other errors', async (inn) => {
    await renderApp('/onboarding');
    await fillField('INN', inn);
    await pressButton('Send the application');
    expect(await screen.findByText('The INN of an LLC has 10 digits')).toBeOnTheScreen();
  });

  test('creates a company despite a wrong INN checksum', async () => {
    httpMock.onPost('/companies').reply(201, buildCompany('owner', { id: 'company-2', state: 'pending' }));
    await submitApplication('1234 567 890');
    expect(await screen.findByText('A manager will contact you')).toBeOnTheScreen();
    await expectRequest('post', '/companies', { inn: '1234567890', monthlyOps: 1200, timeZone: 'Europe/Moscow' });
  });

  test('keeps the values after a failure', async () => {
    httpMock.onPost('/companies').networkError();
    await submitApplication('7801234564');
    expect(await screen.findByText('No connection. Check the internet and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Zerno');
  });

  test('shows the fee that the server quotes for the typed factors', async () => {
    httpMock.onGet(/^\/fee-quote.*employeeCount=5&/).reply(200, FEE);
    await renderApp('/onboarding');
    await fillField('Number of employees', '5');
    expect(await screen.findByText('4,000 ₽ a month')).toBeOnTheScreen();
  });

  test('saves a correction of a pending application', async () => {
    httpMock.onPatch(COMPANY_PATH).reply(200, buildCompany('owner', { state: 'pending' }));
    await renderApp(`${COMPANY_PATH}/pending`, { company: { state: 'pending' } });
    await pressButton('Correct the details');
    await fillField('Company name', 'Zerno');
    await pressButton('Save');
    await expectRequest('patch', COMPANY_PATH, { name: 'Zerno', inn: '7801234564' });
  });

  test('leaves the pending screen at activation', async () => {
    await renderApp(`${COMPANY_PATH}/pending`, { company: { state: 'pending' } });
    await screen.findByText('A manager will contact you');
    httpMock.onGet(COMPANY_PATH).reply(200, buildCompany());
    await fakeSocket.receiveEvent('company:update', { companyId: COMPANY_ID });
    expect(await screen.findByRole('button', { name: 'Archive' })).toBeOnTheScreen();
  });
});

describe('Company tab', () => {
  test('shows an override as an adjustment line', async () => {
    await renderApp(`${COMPANY_PATH}/company`, { company: FEE });
    expect((await screen.findAllByTestId('fee-line'))[2]).toHaveTextContent('Individual adjustment−300 ₽');
  });

  test('hides the plan and the confidential sections from a client employee', async () => {
    await renderApp(`${COMPANY_PATH}/company`, { role: 'employee' });
    await screen.findByText('Financial guarantee: 1,000,000 ₽');
    expect(screen.queryByText(/^(Plan|Employees|Regulator demands|Users with access)$/)).toBeNull();
  });

  test('opens the contacts of a team member', async () => {
    await renderApp(`${COMPANY_PATH}/company`);
    await pressButton('Olga Kim, Personal manager');
    expect(screen.getByText('+7 900 000-00-01')).toBeOnTheScreen();
  });
});

test('the picker opens the chat of the chosen company', async () => {
  await renderApp('/companies');
  await pressButton(/Zerno Coffee/);
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('an unknown path leads to the chat', async () => {
  await renderApp('/unknown');
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('the details of a sole trader have no KPP', async () => {
  await renderApp(`${COMPANY_PATH}/details`, { company: { legalForm: 'sole' } });
  await screen.findByText('OKTMO');
  expect(screen.queryByText('KPP')).toBeNull();
});

describe('details editor', () => {
  async function saveAccount(account: string) {
    httpMock.onPatch(COMPANY_PATH).reply(200, buildCompany());
    await renderApp(`${COMPANY_PATH}/details/edit`);
    await fillField('BIK', '044030827');
    await fillField('Settlement account', account);
    await pressButton('Save');
  }

  test('saves an account that was pasted with spaces', async () => {
    await saveAccount('40702 810 9 0000 0002851');
    await expectRequest('patch', COMPANY_PATH, { bankAccount: '40702810900000002851', kpp: null });
  });

  test('refuses an account with a wrong control key', async () => {
    await saveAccount('40702810900000002852');
    expect(await screen.findByText(/^This account does not match the BIK/)).toBeOnTheScreen();
  });

  test('keeps typed text when another person changes the company', async () => {
    await renderApp(`${COMPANY_PATH}/details/edit`);
    await fillField('Director', 'Pavel Gromov');
    httpMock.onGet(COMPANY_PATH).reply(200, buildCompany('owner', { oktmo: '40307000' }));
    await fakeSocket.receiveEvent('company:update', { companyId: COMPANY_ID });
    await screen.findByDisplayValue('40307000');
    expect(screen.getByLabelText('Director')).toHaveDisplayValue('Pavel Gromov');
  });
});

describe('users with access', () => {
  test('invites an employee by phone', async () => {
    httpMock.onPost(MEMBERSHIPS_PATH).reply(201);
    await renderApp(`${COMPANY_PATH}/users`);
    await pressButton('Invite a user');
    await fillField('Phone number', '8 912 345-67-89');
    await pressButton('Give access');
    await expectRequest('post', MEMBERSHIPS_PATH, { identifier: '8 912 345-67-89', role: 'employee' });
  });

  test('removes a user only after confirmation', async () => {
    httpMock.onDelete('/memberships/membership-employee').reply(204);
    await renderApp(`${COMPANY_PATH}/users`);
    await pressButton(/Anna Belova/);
    await pressButton('Remove access');
    expect(httpMock.history.delete).toEqual([]);
    await pressButton('Remove access');
    await expectRequest('delete', '/memberships/membership-employee', null);
  });

  test.each([
    ['owner', /Pavel Gromov/],
    ['manager', /Anna Belova/],
  ] as const)('offers the %s no removal of %s', async (role, name) => {
    await renderApp(`${COMPANY_PATH}/users`, { role });
    await pressButton(name);
    expect(screen.queryByText('Remove access')).toBeNull();
  });
});

describe('manager', () => {
  beforeEach(() => httpMock.onGet('/staff').reply(200, buildPage([{ ...buildUser('tax'), companyCount: 3 }])));

  test('assigns a team and activates in two taps', async () => {
    mockMemberships(['owner']);
    httpMock.onPost(`${COMPANY_PATH}/team-assignment`).reply(() => {
      mockMemberships(ALL_ROLES);
      return [204];
    });
    httpMock.onPatch(COMPANY_PATH, { state: 'active' }).reply(200, buildCompany('manager'));
    await renderApp(`${COMPANY_PATH}/manage`, { role: 'manager', company: { state: 'pending' } });
    await pressButton('Assign a team automatically');
    await pressButton('Activate');
    expect(await screen.findByText('Service is active')).toBeOnTheScreen();
  });

  test('adds a substitute', async () => {
    httpMock.onPost(MEMBERSHIPS_PATH).reply(201);
    await renderApp(`${COMPANY_PATH}/manage/assign?role=payroll&substitute=true`, { role: 'manager' });
    await pressButton(/Igor Sokolov/);
    await expectRequest('post', MEMBERSHIPS_PATH, { userId: 'user-tax', role: 'payroll', isSubstitute: true });
  });

  test.each([
    ['0', 0],
    ['', null],
  ])('saves the fee override %p as %p', async (text, feeOverrideKopecks) => {
    httpMock.onPatch(COMPANY_PATH).reply(200, buildCompany('manager'));
    await renderApp(`${COMPANY_PATH}/manage/plan`, { role: 'manager', company: { feeOverrideKopecks: 500_000 } });
    await fillField('Individual fee, ₽', text);
    await pressButton('Save');
    await expectRequest('patch', COMPANY_PATH, { feeOverrideKopecks });
  });

  test('is told why a client cannot join the staff', async () => {
    httpMock.onPost('/staff').reply(409, buildErrorBody('client_account'));
    await renderApp('/staff/members/new', { role: 'manager' });
    await fillField('Full name', 'Pavel Gromov');
    await fillField('Phone number', '+79000000001');
    await selectOption('Tax');
    await pressButton('Add to staff');
    expect(await screen.findByText(/^This is a client’s account/)).toBeOnTheScreen();
  });

  test('deactivates a colleague after confirmation', async () => {
    httpMock.onDelete('/staff/user-tax').reply(204);
    await renderApp('/staff/members', { role: 'manager' });
    await pressButton(/Igor Sokolov/);
    await pressButton('Deactivate');
    await pressButton('Deactivate');
    await expectRequest('delete', '/staff/user-tax', null);
  });

  test.each([`${COMPANY_PATH}/manage`, '/staff/members'])('%s is closed to an accountant', async (path) => {
    await renderApp(path, { role: 'tax' });
    expect(await screen.findByText('Only a manager can do this.')).toBeOnTheScreen();
  });
});
