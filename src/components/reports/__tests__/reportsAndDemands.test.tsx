import { screen, waitFor } from '@testing-library/react-native';

import { COMPANY_PATH } from '@tests/builders/accounts';
import { buildLocalFile, buildMedia } from '@tests/builders/documents';
import { buildDemand, buildReport } from '@tests/builders/notices';
import { createFakeFilePicker } from '@tests/fakes/files';
import { fakeSocket } from '@tests/fakes/socket';
import { buildPage, httpMock, listRequestBodies, matchPath } from '@tests/httpMock';
import { fillField, pickDate, pressButton, renderApp, selectOption, terminateApp } from '@tests/renderApp';
import { UserStorage } from '@/storage/UserStorage';

const REPORTS_PATH = `${COMPANY_PATH}/reports`;
const DEMANDS_PATH = `${COMPANY_PATH}/demands`;
const ARCHIVE_PATH = `${COMPANY_PATH}/archive?segment=reports`;

describe('reports', () => {
  test('submits the form and period that the link names', async () => {
    httpMock.onPost(matchPath('/media')).reply(201, buildMedia());
    httpMock.onPost(REPORTS_PATH).reply(201, buildReport());
    const adapters = { filePicker: createFakeFilePicker([buildLocalFile({ name: 'report.pdf' })]) };
    await renderApp(`${REPORTS_PATH}/new?form=service_record_report&period=2026`, { role: 'tax', adapters });
    await pressButton('Choose a file');
    await pressButton('Files');
    await screen.findByText('report.pdf');
    await pressButton('Add to the archive');
    const expectedBody = {
      form: 'service_record_report',
      period: '2026',
      authority: 'pension_social',
      mediaId: 'media-1',
    };
    await waitFor(() => expect(listRequestBodies('post', REPORTS_PATH)).toMatchObject([expectedBody]));
  });

  test('requires a title and a file', async () => {
    await renderApp(`${REPORTS_PATH}/new`, { role: 'tax' });
    await pressButton('Add to the archive');
    expect(await screen.findAllByRole('alert')).toHaveLength(2);
  });

  test('filters the archive by authority', async () => {
    httpMock.onGet(REPORTS_PATH).reply(200, buildPage([buildReport()]));
    httpMock.onGet(`${REPORTS_PATH}?authority=statistics`).reply(200, buildPage([]));
    await renderApp(ARCHIVE_PATH);
    await screen.findByText('VAT return');
    await pressButton('All types');
    await selectOption('Statistics');
    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('stores the list on the device, but not the results of a search', async () => {
    httpMock.onGet(REPORTS_PATH).reply(200, buildPage([buildReport()]));
    httpMock.onGet(`${REPORTS_PATH}?query=profit`).reply(200, buildPage([buildReport({ title: 'Profit tax' })]));
    await renderApp(ARCHIVE_PATH);
    await fillField('Search reports', 'profit');
    await screen.findByText('Profit tax');
    await terminateApp();

    const storedText = JSON.stringify(await new UserStorage('user-owner').loadCache());
    expect(storedText.match(/VAT return|Profit tax/g)).toEqual(['VAT return']);
  });

  test('retracts a report after a confirmation', async () => {
    httpMock.onGet('/reports/report-1').reply(200, buildReport());
    httpMock.onDelete('/reports/report-1').reply(200, buildReport({ media: null }));
    await renderApp(`${REPORTS_PATH}/report-1`, { role: 'tax' });
    await pressButton('Retract the report');
    await pressButton('Retract');
    expect(await screen.findByText('Report retracted')).toBeOnTheScreen();
  });

  test('shows no form to the owner', async () => {
    await renderApp(`${REPORTS_PATH}/new`);
    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });
});

describe('demands', () => {
  test('refuses a due date before the date received', async () => {
    await renderApp(`${DEMANDS_PATH}/new`, { role: 'tax' });
    await fillField('From', 'Tax office');
    await fillField('What they ask for', 'Explanations');
    await pickDate('Reply due', '2020-01-01');
    await pressButton('Record the demand');
    expect(await screen.findByRole('alert')).toHaveTextContent(/cannot be due before/);
  });

  test('replaces "No action needed" when documents are requested', async () => {
    httpMock.onGet('/demands/demand-1').reply(200, buildDemand());
    await renderApp(`${DEMANDS_PATH}/demand-1`);
    await screen.findByText('No action needed.');
    await fakeSocket.receiveEvent('demand:update', buildDemand({ needsDocuments: true }));
    expect(await screen.findByText('We need documents from you.')).toBeOnTheScreen();
    expect(screen.queryByText('No action needed.')).not.toBeOnTheScreen();
  });

  test('opens offline from the query key that every release stores', async () => {
    const queryKey = ['companies', 'company-1', 'demand', 'demand-1'];
    await new UserStorage('user-owner').writeCacheEntry(JSON.stringify(queryKey), { queryKey, data: buildDemand() });
    httpMock.onGet('/demands/demand-1').networkError();
    await renderApp(`${DEMANDS_PATH}/demand-1`);

    expect(await screen.findByText('Explain the rent expenses')).toBeOnTheScreen();
  });

  test('marks an open demand whose due date has passed', async () => {
    httpMock.onGet(DEMANDS_PATH).reply(200, buildPage([buildDemand({ responseDueDate: '2020-01-15' })]));
    await renderApp(DEMANDS_PATH);
    expect(await screen.findByText('The reply was due 15 Jan 2020')).toBeOnTheScreen();
  });
});
