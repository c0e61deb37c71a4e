import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { filePicker } from '../filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const OPTIONS = { accept: 'documents', maxCount: 3 } as const;

function mockImage(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///out.jpg' }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { image, context };
}

beforeEach(() => jest.clearAllMocks());

test('the camera stays closed without its permission', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  expect(await filePicker.pickFiles('camera', OPTIONS)).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a camera that lacks the storage permission is reported as denied', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest.mocked(launchCameraAsync).mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await filePicker.pickFiles('camera', OPTIONS)).toBe('denied');
});

test('a new photo does not keep its generated name', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [{ uri: 'file:///a.jpg', fileName: 'a.jpg' }] } as never);
  expect(await filePicker.pickFiles('camera', OPTIONS)).toEqual([{ uri: 'file:///a.jpg', name: null }]);
});

test('the gallery is limited to maxCount photos', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await filePicker.pickFiles('gallery', OPTIONS)).toEqual([]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

test('a forbidden gallery is reported as denied', async () => {
  jest.mocked(launchImageLibraryAsync).mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await filePicker.pickFiles('gallery', OPTIONS)).toBe('denied');
});

test('the file picker offers PDFs and returns their names', async () => {
  const file = { uri: 'file:///1.pdf', name: 'Акт.pdf' };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [file] } as never);
  expect(await filePicker.pickFiles('files', OPTIONS)).toEqual([file]);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: expect.arrayContaining(['application/pdf']), multiple: true });
});

test.each([
  ['camera', null],
  ['gallery', 'a.jpg'],
] as const)('a pending photo from the %s has the name %p', async (source, expectedName) => {
  const assets = [{ uri: 'file:///a.jpg', fileName: 'a.jpg', width: 400, height: 300 }];
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets });
  expect(await filePicker.takePendingFiles(source)).toEqual([{ uri: 'file:///a.jpg', name: expectedName }]);
});

test.each([null, { code: 'ERR_FAILED', message: 'failed' }])('the pending result %j has no files', async (result) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);
  expect(await filePicker.takePendingFiles('camera')).toEqual([]);
});

test.each([
  [4032, 3024, [[{ width: 3200 }]]],
  [3024, 4032, [[{ height: 3200 }]]],
  [400, 300, []],
])('converts a %i×%i image with the resize calls %j', async (width, height, expectedCalls) => {
  const { context } = mockImage(width, height);
  expect(await filePicker.convertToJpeg('file:///in.heic', 3200)).toBe('file:///out.jpg');
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a failed conversion releases the native image', async () => {
  const { image } = mockImage(400, 300);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(filePicker.convertToJpeg('file:///in.heic', 3200)).rejects.toThrow('ENOSPC');
  expect(image.release).toHaveBeenCalled();
});
