import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { type AcceptedFiles, type FileSource, HEIC_MIME, JPEG_MIME, PDF_MIME, PNG_MIME } from '@/domain/files';

import type { FilePicker, PickedFile, PickOptions } from '../FilePicker';

const JPEG_QUALITY = 0.85;
const IOS_DISMISSAL_DURATION_MS = 600;
const IMAGE_MIMES = [JPEG_MIME, PNG_MIME, HEIC_MIME, 'image/heif'];
const ACCEPTED_MIMES: Record<AcceptedFiles, string[]> = {
  documents: [...IMAGE_MIMES, PDF_MIME],
  images: IMAGE_MIMES,
  any: ['*/*'],
};

function toPickedFiles({ assets }: ImagePicker.ImagePickerResult, source: FileSource): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: source === 'camera' ? null : (fileName ?? null) }));
}

async function takePhoto(): Promise<PickedFile[] | 'denied'> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  return toPickedFiles(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }), 'camera');
}

async function pickPhotos({ maxCount }: PickOptions): Promise<PickedFile[]> {
  // The system's photo picker needs no permission request.
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return toPickedFiles(result, 'gallery');
}

async function pickDocuments({ accept, maxCount }: PickOptions): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: ACCEPTED_MIMES[accept], multiple: maxCount > 1 });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
}

const PICKERS = { camera: takePhoto, gallery: pickPhotos, files: pickDocuments };

async function pickFiles(source: FileSource, options: PickOptions): Promise<PickedFile[] | 'denied'> {
  try {
    const result = await PICKERS[source](options);
    // iOS resolves while the picker is still closing, reports no end of that, and cannot present a sheet meanwhile.
    if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
    return result;
  } catch (error) {
    // A device policy can forbid the gallery, and up to Android 9 the camera also asks for the storage permission.
    if ((error as { code?: string }).code?.includes('PERMISSION')) return 'denied';
    throw error;
  }
}

async function takePendingFiles(source: FileSource): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? toPickedFiles(result, source) : [];
}

async function convertToJpeg(uri: string, maxSide: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo takes about 50 MB of native memory, which the garbage collector would free too late.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxSide) {
      image = await context.resize(image.width > image.height ? { width: maxSide } : { height: maxSide }).renderAsync();
      nativeObjects.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export const filePicker: FilePicker = { pickFiles, takePendingFiles, convertToJpeg };
