import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { COMPANY_PATH } from '@tests/builders/accounts';
import { buildAttachmentDetails, buildLocalFile, buildMedia } from '@tests/builders/documents';
import { buildMessage } from '@tests/builders/messages';
import { createFakeFilePicker, createFakeFileStore } from '@tests/fakes/files';
import { fakeSocket } from '@tests/fakes/socket';
import { buildErrorBody, buildPage, httpMock, matchPath } from '@tests/httpMock';
import { fillField, pickDate, pressButton, renderApp, selectOption, setServerReachable } from '@tests/renderApp';
import type { LocalFile } from '@/domain/files';

const ARCHIVE_PATH = `${COMPANY_PATH}/archive`;
const LIST_URL = `${COMPANY_PATH}/attachments`;
const INVOICE = buildAttachmentDetails({ fileName: 'Счёт №5 (май) 100%.pdf' });
const ACT = buildAttachmentDetails({
  id: 'attachment-2',
  fileName: 'Act.jpg',
  mime: 'image/jpeg',
  documentDate: '2026-12-18',
});
const RETURNED = buildAttachmentDetails({ reviewState: 'returned', returnReason: 'No stamp', isConfidential: true });

async function renderArchive(attachments = [INVOICE], options: Parameters<typeof renderApp>[1] = {}) {
  httpMock.onGet(LIST_URL).reply(200, buildPage(attachments));
  return renderApp(ARCHIVE_PATH, options);
}

async function openDocument(attachment = INVOICE, options: Parameters<typeof renderApp>[1] = {}) {
  const result = await renderArchive([attachment], options);
  await userEvent.press(await screen.findByText(attachment.fileName));
  return result;
}

describe('Sent documents', () => {
  test('groups documents by month', async () => {
    await renderArchive([INVOICE, ACT]);
    expect(await screen.findByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
  });

  test('explains an empty archive', async () => {
    await renderArchive([]);
    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });

  test('searches on the server', async () => {
    httpMock.onGet(`${LIST_URL}?query=act`).reply(200, buildPage([ACT]));
    await renderArchive();
    await fillField('Search documents', 'act');
    expect(await screen.findByText('Act.jpg')).toBeOnTheScreen();
  });

  test('filters by type', async () => {
    httpMock.onGet(`${LIST_URL}?docType=act`).reply(200, buildPage([ACT]));
    await renderArchive();
    await pressButton('All types');
    await selectOption('Act');
    expect(await screen.findByText('Act.jpg')).toBeOnTheScreen();
  });

  test.each([
    ['2026-12-20', 'Act.jpg'],
    ['2026-12-09', 'The end is before the start'],
  ])('a period from 2026-12-10 to %s shows "%s"', async (dateTo, expectedText) => {
    httpMock.onGet(`${LIST_URL}?dateFrom=2026-12-10&dateTo=${dateTo}`).reply(200, buildPage([ACT]));
    await renderArchive();
    await pressButton('Any period');
    await pickDate('From', '2026-12-10');
    await pickDate('To', dateTo);
    await pressButton('Apply dates');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shows a review as it happens', async () => {
    await renderArchive();
    await screen.findByText('In review');
    httpMock.onGet(LIST_URL).reply(200, buildPage([{ ...INVOICE, reviewState: 'accepted' }]));
    await fakeSocket.receiveEvent('message:update', buildMessage(1, 'owner', { kind: 'file' }));
    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  });

  test('offers a client employee neither reports nor export', async () => {
    await renderArchive([ACT], { role: 'employee' });
    await screen.findByText('Act.jpg');
    expect(screen.queryByText('Filed reports')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Export' })).toBeNull();
  });
});

describe('Resend', () => {
  async function pickReplacement(source: string, files: LocalFile[] | 'denied') {
    const filePicker = createFakeFilePicker(files);
    await renderArchive([RETURNED], { adapters: { filePicker } });
    await pressButton('Resend');
    await pressButton(source);
    return filePicker;
  }

  test('sends a replacement for the returned document, to the same audience', async () => {
    httpMock.onPost(matchPath('/media')).reply(201, buildMedia());
    fakeSocket.emitWithAck.mockResolvedValue({ message: buildMessage(2, 'owner') });
    await pickReplacement('Gallery', [buildLocalFile()]);
    await pressButton('Send');
    const expectedFields = { replacesAttachmentId: RETURNED.id, isConfidential: true, mergePhotos: true };
    await waitFor(() =>
      expect(fakeSocket.emitWithAck).toHaveBeenCalledWith('message:send', expect.objectContaining(expectedFields)),
    );
  });

  test('shows why the server refused the new file', async () => {
    httpMock.onPost(matchPath('/media')).reply(422, buildErrorBody('file_damaged'));
    await pickReplacement('Files', [buildLocalFile()]);
    await pressButton('Send');
    expect(await screen.findByText(/damaged or incomplete/)).toBeOnTheScreen();
  });

  test.each([
    ['Take a photo', 'No access to the camera'],
    ['Gallery', 'No access to photos'],
  ])('explains why "%s" is denied and offers the file picker', async (source, expectedTitle) => {
    const filePicker = await pickReplacement(source, 'denied');
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    await pressButton('Choose a file');
    expect(filePicker.pickFiles).toHaveBeenLastCalledWith('files', expect.anything());
  });

  test('names the size limit before any upload', async () => {
    await pickReplacement('Files', [buildLocalFile({ name: 'scan.pdf', sizeBytes: 25 * 1024 * 1024 })]);
    expect(await screen.findByText('The file is too large. The limit is 20 MB.')).toBeOnTheScreen();
    expect(httpMock.history.post).toEqual([]);
  });

  test('refuses the eleventh file by name', async () => {
    await pickReplacement(
      'Files',
      Array.from({ length: 11 }, (_, index) => buildLocalFile({ name: `${index + 1}.jpg` })),
    );
    expect(await screen.findByText('One message can have up to 10 files.')).toBeOnTheScreen();
    expect(screen.getByText('11.jpg')).toBeOnTheScreen();
  });
});

describe('Viewer', () => {
  async function requirePassword() {
    const pdfView = await screen.findByTestId('pdf-view');
    await act(async () => fireEvent(pdfView, 'passwordRequired'));
  }

  async function enterPassword(password: string) {
    await fillField('Password', password);
    await pressButton('Open');
  }

  test('opens a PDF from its downloaded copy', async () => {
    await openDocument();
    expect(await screen.findByTestId('pdf-view')).toHaveProp(
      'uri',
      'file:///cache/users/user-owner/files/_media_media-1',
    );
  });

  test('opens a photo', async () => {
    await openDocument(ACT);
    expect(await screen.findByLabelText('Act.jpg')).toBeOnTheScreen();
  });

  test('shares the file under its own name', async () => {
    const { adapters } = await openDocument();
    await pressButton('Share');
    const expectedFile = { name: INVOICE.fileName, mime: INVOICE.mime, uri: expect.stringContaining(INVOICE.fileName) };
    await waitFor(() => expect(adapters.fileStore.shareFile).toHaveBeenCalledWith(expectedFile));
  });

  test('asks for a password, reports a wrong one and opens with the right one', async () => {
    await openDocument();
    await requirePassword();
    await enterPassword('0000');
    await requirePassword();
    expect(await screen.findByText('Wrong password. Try again')).toBeOnTheScreen();
    await enterPassword('1234');
    expect(await screen.findByTestId('pdf-view')).toHaveProp('password', '1234');
  });

  test('downloads the file when the connection returns', async () => {
    const fileStore = createFakeFileStore();
    fileStore.downloadFile.mockRejectedValueOnce(new Error('offline'));
    await openDocument({ ...INVOICE, hasThumbnail: false }, { adapters: { fileStore } });
    await setServerReachable(false);
    await screen.findByRole('heading', { name: 'No connection' });
    await setServerReachable(true);
    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('does not show a document that was removed meanwhile', async () => {
    httpMock.onGet(`/attachments/${INVOICE.id}`).reply(404, buildErrorBody('not_found'));
    await openDocument();
    expect(await screen.findByText('Not found')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  test('opens a file from a link', async () => {
    httpMock.onGet('/media/media-1/details').reply(200, buildMedia());
    await renderApp('/files/media-1');
    expect(await screen.findByRole('heading', { name: 'Invoice 418.pdf' })).toBeOnTheScreen();
    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });
});
