import { screen } from '@testing-library/react-native';

import { buildAttachmentDetails } from '@tests/builders/documents';
import { buildErrorBody, buildPage, httpMock, listRequestBodies } from '@tests/httpMock';
import { fillField, pickDate, pressButton, renderApp, selectOption, setServerReachable } from '@tests/renderApp';

const INVOICE = buildAttachmentDetails();
const INVOICE_URL = `/attachments/${INVOICE.id}`;
const WAYBILL = buildAttachmentDetails({
  id: 'attachment-2',
  fileName: 'Waybill.pdf',
  company: { id: 'company-2', name: 'StroyMaster' },
});

/** Opens the first of `attachments`. The mocked queue loses a document when it is reviewed or removed. */
async function openReview(attachments = [INVOICE, WAYBILL]) {
  const queue = new Set(attachments);
  httpMock.onGet('/review-queue').reply(() => [200, buildPage([...queue])]);
  for (const attachment of attachments) {
    const url = `/attachments/${attachment.id}`;
    const dequeueAttachment = () => [queue.delete(attachment) ? 200 : 404, attachment] as [number, object];
    httpMock.onGet(url).reply(200, attachment);
    httpMock.onPatch(url).reply(dequeueAttachment);
    httpMock.onDelete(url).reply(dequeueAttachment);
  }
  await renderApp('/staff/documents', { role: 'primary' });
  await pressButton(/Invoice 418/);
}

test('shows how many documents await review', async () => {
  httpMock.onGet('/review-queue/count').reply(200, { count: 2 });
  await renderApp('/staff/documents', { role: 'primary' });
  expect(await screen.findByText('2 documents to review')).toBeOnTheScreen();
});

test('accepts a document with its details and moves to the next', async () => {
  await openReview();
  await selectOption('Invoice');
  await fillField('Counterparty', ' Arabica Trade ');
  await fillField('Amount, ₽', '12 500,50');
  await pickDate('Document date', '2026-12-28');
  await pressButton('Accept');

  expect(await screen.findByRole('heading', { name: 'StroyMaster' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Counterparty')).toHaveDisplayValue('');
  expect(listRequestBodies('patch', INVOICE_URL)).toEqual([
    {
      docType: 'invoice',
      counterparty: 'Arabica Trade',
      amountKopecks: 1250050,
      documentDate: '2026-12-28',
      reviewState: 'accepted',
      expectedReviewState: 'received',
    },
  ]);
});

test('returns to the empty queue after the last document', async () => {
  await openReview([INVOICE]);
  await pressButton('Accept');
  expect(await screen.findByText('Everything is reviewed')).toBeOnTheScreen();
});

test('returns a document with a common reason', async () => {
  await openReview();
  await pressButton('Return');
  await pressButton('Hard to read');
  await pressButton('Return to the client');
  await screen.findByRole('heading', { name: 'StroyMaster' });
  expect(listRequestBodies('patch', INVOICE_URL)).toMatchObject([
    { reviewState: 'returned', returnReason: 'Hard to read' },
  ]);
});

test('does not return a document without a reason', async () => {
  await openReview();
  await pressButton('Return');
  await pressButton('Return to the client');
  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
  expect(listRequestBodies('patch', INVOICE_URL)).toEqual([]);
});

test('refuses an ambiguous amount', async () => {
  await openReview();
  await fillField('Amount, ₽', '1,234');
  await pressButton('Accept');
  expect(await screen.findByText(/Enter an amount such as/)).toBeOnTheScreen();
});

test('shows a concurrent review and keeps the typed values', async () => {
  await openReview();
  await fillField('Counterparty', 'Arabica Trade');
  httpMock.onPatch(INVOICE_URL).reply(409, buildErrorBody('review_outdated'));
  httpMock
    .onGet(INVOICE_URL)
    .reply(200, { ...INVOICE, reviewState: 'returned', returnReason: 'No stamp', amountKopecks: 500 });
  await pressButton('Accept');
  expect(await screen.findByText('Returned: No stamp')).toBeOnTheScreen();
  expect(screen.getByText(/A colleague has just reviewed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Counterparty')).toHaveDisplayValue('Arabica Trade');
  expect(screen.getByLabelText('Amount, ₽')).toHaveDisplayValue('5');
});

test('asks before skipping a document with unsaved details', async () => {
  await openReview();
  await fillField('Counterparty', 'Arabica Trade');
  await pressButton('Skip');
  await pressButton('Discard');
  expect(await screen.findByRole('heading', { name: 'StroyMaster' })).toBeOnTheScreen();
});

test('skips to a document on the next page of the queue', async () => {
  httpMock.onGet('/review-queue').reply(200, buildPage([INVOICE], 'next'));
  httpMock.onGet('/review-queue?cursor=next').reply(200, buildPage([WAYBILL]));
  await renderApp('/staff/documents', { role: 'primary' });
  await pressButton(/Invoice 418/);
  await pressButton('Skip');
  expect(await screen.findByRole('heading', { name: 'StroyMaster' })).toBeOnTheScreen();
});

test('warns about a duplicate', async () => {
  await openReview([{ ...INVOICE, duplicateOfId: 'attachment-0' }]);
  expect(await screen.findByText('The same file was sent earlier.')).toBeOnTheScreen();
});

test('removes a file after a confirmation', async () => {
  await openReview();
  await pressButton('More actions');
  await pressButton('Remove the file');
  expect(httpMock.history.delete).toHaveLength(0);
  await pressButton('Remove');
  expect(await screen.findByRole('heading', { name: 'StroyMaster' })).toBeOnTheScreen();
  expect(httpMock.history.delete).toMatchObject([{ url: INVOICE_URL }]);
});

test('disables the decision while offline', async () => {
  await openReview();
  await setServerReachable(false);
  expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
});
