import type { FilePicker } from '@/adapters/FilePicker';
import type { DownloadRequest, FilePath, FileStore } from '@/adapters/FileStore';
import type { LocalFile } from '@/domain/files';

type FakeContent = Pick<LocalFile, 'mime' | 'sizeBytes'>;

const HEADERS: Record<string, string> = {
  'application/pdf': '%PDF-1.7',
  'image/jpeg': '\xFF\xD8\xFF\xE0',
  'image/png': '\x89PNG\r\n',
  'image/heic': '\0\0\0\x18ftypheic',
};
const DEFAULT_CONTENT = { mime: 'image/jpeg', sizeBytes: 120_000 };

/** The files that fake pickers have produced, by URI. */
const temporaryFiles = new Map<string, FakeContent>();

export function createTemporaryFile({ uri, ...content }: LocalFile) {
  temporaryFiles.set(uri, content);
  return uri;
}

/** A picker in which the user chooses `files`. The `mime` of a file selects its first bytes. */
export function createFakeFilePicker(files: LocalFile[] | 'denied' = []): jest.Mocked<FilePicker> {
  return {
    pickFiles: jest
      .fn()
      .mockResolvedValue(
        files === 'denied' ? files : files.map((file) => ({ uri: createTemporaryFile(file), name: file.name })),
      ),
    takePendingFiles: jest.fn().mockResolvedValue([]),
    convertToJpeg: jest.fn().mockResolvedValue('file:///picker/converted.jpg'),
  };
}

/** A store in memory. `files` holds its content by URI, such as `file:///cache/users/...`. */
export function createFakeFileStore() {
  const files = new Map<string, FakeContent & { modifiedAt: number }>();
  let writeCount = 0;
  const toUri = (path: FilePath) => `file:///${path.join('/')}`;
  const readFile = (uri: string) => files.get(uri) ?? temporaryFiles.get(uri) ?? DEFAULT_CONTENT;
  const writeFile = (content: FakeContent, path: FilePath) => {
    files.set(toUri(path), { ...content, modifiedAt: ++writeCount });
    return toUri(path);
  };
  const copyFile = async (sourceUri: string, path: FilePath) => writeFile(readFile(sourceUri), path);
  const listFiles = (path: FilePath) => [...files].filter(([uri]) => `${uri}/`.startsWith(`${toUri(path)}/`));

  const fileStore = {
    copyFile,
    moveFile: copyFile,
    inspectFile: async (uri) => {
      const { mime, sizeBytes } = readFile(uri);
      return { sizeBytes, header: Buffer.from(HEADERS[mime] ?? 'plain text', 'latin1') };
    },
    findFile: async (path) => (files.has(toUri(path)) ? toUri(path) : null),
    downloadFile: jest.fn(async (_request: DownloadRequest, path: FilePath) => writeFile(DEFAULT_CONTENT, path)),
    listDirectory: async (path) =>
      listFiles(path).map(([uri, file]) => ({ ...file, name: uri.slice(toUri(path).length + 1).split('/')[0]! })),
    deleteEntry: async (path) => listFiles(path).forEach(([uri]) => files.delete(uri)),
    buildFormData: async ({ name }) => {
      const formData = new FormData();
      formData.append('file', name);
      return formData;
    },
    shareFile: jest.fn().mockResolvedValue(undefined),
  } satisfies FileStore;
  return { ...fileStore, files };
}
