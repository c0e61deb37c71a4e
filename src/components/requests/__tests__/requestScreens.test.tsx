import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildCompany, COMPANY_ID, COMPANY_PATH } from '@tests/builders/accounts';
import { buildAgenda, buildRequest } from '@tests/builders/agenda';
import { buildLocalFile, buildMedia } from '@tests/builders/documents';
import { buildMessage } from '@tests/builders/messages';
import { createFakeFilePicker } from '@tests/fakes/files';
import { fakeSocket } from '@tests/fakes/socket';
import { buildErrorBody, buildPage, httpMock, listRequestBodies, matchPath } from '@tests/httpMock';
import { fillField, pressButton, renderApp, selectOption, setServerReachable } from '@tests/renderApp';

const AGENDA_PATH = `${COMPANY_PATH}/agenda`;
const CAMERA_LABEL = 'Take a photo: Act from CleanPro';

describe('answer', () => {
  const buildAdapters = () => ({
    filePicker: createFakeFilePicker([buildLocalFile({ name: '1.jpg' }), buildLocalFile({ name: '2.jpg' })]),
  });

  beforeEach(() => httpMock.onGet(AGENDA_PATH).reply(200, buildAgenda([buildRequest()])));

  test('sends several photos as one document', async () => {
    httpMock.onPost(matchPath('/media')).reply(201, buildMedia());
    await renderApp(AGENDA_PATH, { adapters: buildAdapters() });
    fakeSocket.emitWithAck.mockResolvedValue({ message: buildMessage(1, 'owner') });
    await pressButton(CAMERA_LABEL);
    await screen.findByText('Page 2');
    await pressButton('Send to the accountant');
    const expected = expect.objectContaining({ documentRequestId: 'request-1', mergePhotos: true });
    await waitFor(() => expect(fakeSocket.emitWithAck).toHaveBeenCalledWith('message:send', expected));
  });

  test('shows an answer given offline as being sent', async () => {
    httpMock.onPost(matchPath('/media')).networkError();
    await renderApp(AGENDA_PATH, { adapters: buildAdapters() });
    await setServerReachable(false);
    await pressButton(CAMERA_LABEL);
    await screen.findByText('Page 1');
    await pressButton('Send to the accountant');
    expect(await screen.findByText('Sending')).toBeOnTheScreen();
  });

  test('cannot be sent while a further page is being prepared', async () => {
    const adapters = buildAdapters();
    await renderApp(AGENDA_PATH, { adapters });
    await pressButton(CAMERA_LABEL);
    await screen.findByText('Page 2');
    adapters.filePicker.pickFiles.mockReturnValue(new Promise(() => {}));
    await pressButton('Add a page');
    expect(screen.getByRole('button', { name: 'Send to the accountant' })).toBeDisabled();
  });

  test('removes a page', async () => {
    await renderApp(AGENDA_PATH, { adapters: buildAdapters() });
    await pressButton(CAMERA_LABEL);
    await pressButton('Delete: Page 1');
    expect(screen.queryByText('Page 2')).not.toBeOnTheScreen();
  });

  test('asks before discarding the photos', async () => {
    await renderApp(AGENDA_PATH, { adapters: buildAdapters() });
    await pressButton(CAMERA_LABEL);
    await screen.findByText('Page 1');
    await pressButton('Back');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('is not offered while the company is suspended', async () => {
    await renderApp(AGENDA_PATH, { company: { state: 'suspended' } });
    await screen.findByText('Act from CleanPro');
    expect(screen.queryByLabelText(CAMERA_LABEL)).not.toBeOnTheScreen();
  });
});

test('the list filters requests by status', async () => {
  httpMock
    .onGet(`${COMPANY_PATH}/document-requests?state=cancelled`)
    .reply(200, buildPage([buildRequest({ state: 'cancelled' })]));
  await renderApp(`${COMPANY_PATH}/requests`);
  await pressButton('Any status');
  await selectOption('Withdrawn');
  expect(await screen.findByText('Act from CleanPro')).toBeOnTheScreen();
});

describe('staff', () => {
  test('ask all their clients at once', async () => {
    const companies = [buildCompany('primary'), buildCompany('primary', { id: 'company-2', name: 'Nord Wood' })];
    httpMock.onGet('/companies?state=active').reply(200, buildPage(companies));
    httpMock.onPost('/document-requests').reply(201, buildPage([]));
    await renderApp('/staff/requests/new', { role: 'primary' });
    await pressButton('Clients');
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Select all' }));
    await pressButton('Done');
    await fillField('Which document', 'Bank statement');
    await pressButton('Send request');
    const expected = [{ title: 'Bank statement', companyIds: [COMPANY_ID, 'company-2'] }];
    await waitFor(() => expect(listRequestBodies('post', '/document-requests')).toMatchObject(expected));
  });

  test('cannot send a request to no client', async () => {
    await renderApp('/staff/requests/new', { role: 'primary' });
    await pressButton('Send request');
    expect(await screen.findByText('Choose at least one client')).toBeOnTheScreen();
  });

  test('keep what they typed when the server refuses a request', async () => {
    httpMock.onPost(`${COMPANY_PATH}/document-requests`).reply(422, buildErrorBody('request_due_date_passed'));
    await renderApp(`${COMPANY_PATH}/requests/new`, { role: 'primary' });
    await fillField('Which document', 'Lease');
    await pressButton('Send request');
    expect(await screen.findByText(/date has already passed/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Lease')).toBeOnTheScreen();
  });

  test('withdraw a request after a confirmation', async () => {
    httpMock.onGet('/document-requests/request-1').reply(200, buildRequest());
    httpMock.onPost('/document-requests/request-1/cancellation').reply(200);
    await renderApp(`${COMPANY_PATH}/requests/request-1`, { role: 'primary' });
    await pressButton('Withdraw request');
    httpMock.onGet('/document-requests/request-1').reply(200, buildRequest({ state: 'cancelled' }));
    await pressButton('Withdraw');
    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });
});
