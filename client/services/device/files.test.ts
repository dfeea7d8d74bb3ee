import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { type BinaryFile, fileService } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.from([37, 80, 68, 70]);
const REPORT: BinaryFile = { fileName: 'MRI.pdf', mediaType: 'application/pdf', bytes: BYTES };
const DIARY = { fileName: 'diary.csv', mediaType: 'text/csv', text: 'date,pain' };

function createCachedFile(directoryName: string): File {
  const file = new File(Paths.cache, directoryName, 'copy.pdf');
  file.create({ intermediates: true });
  file.write(BYTES);
  return file;
}

function selectDocument(): string {
  const { uri } = createCachedFile('DocumentPicker');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'MRI.pdf', mimeType: 'application/pdf', lastModified: 0 }],
  });
  return uri;
}

function getSharedFile(): File {
  return new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));
}

beforeEach(async () => {
  jest.mocked(shareAsync).mockReset();
  jest.mocked(startActivityAsync).mockReset();
  await fileService.deleteCachedFiles();
});

describe('pickDocument', () => {
  test('returns null when cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileService.pickDocument()).toBeNull();
  });

  test('measures a document whose provider reports no size', async () => {
    selectDocument();

    expect((await fileService.pickDocument())?.sizeBytes).toBe(4);
  });

  test('reads the bytes of the document', async () => {
    selectDocument();

    const pickedDocument = await fileService.pickDocument();

    expect(await pickedDocument?.readBytes()).toEqual(BYTES);
  });

  test('returns a file reference for FormData', async () => {
    const expected = { uri: selectDocument(), name: 'MRI.pdf', type: 'application/pdf' };

    expect((await fileService.pickDocument())?.formDataValue).toEqual(expected);
  });
});

describe('shareText', () => {
  test('shares a file that contains the text', async () => {
    await fileService.shareText(DIARY);

    expect(await getSharedFile().text()).toBe('date,pain');
  });

  test.each([
    ['Données (2).csv', 'Données (2).csv'],
    ['../../diary.csv', '_._.._diary.csv'],
    ['%2e%2e%2fa#b?.csv', '_2e_2e_2fa_b_.csv'],
  ])('shares file name %s as %s', async (fileName, expected) => {
    await fileService.shareText({ ...DIARY, fileName });

    expect(getSharedFile().name).toBe(expected);
  });

  test('shortens a file name that exceeds the file system limit', async () => {
    await fileService.shareText({ ...DIARY, fileName: `${'a'.repeat(300)}.csv` });

    expect(getSharedFile().name).toBe(`${'a'.repeat(59)}.csv`);
  });
});

describe('openBytes', () => {
  const openViewer = (Platform.OS === 'ios' ? shareAsync : startActivityAsync) as jest.Mock;
  const reportFile = new File(Paths.cache, 'Shared', 'MRI.pdf');

  test('passes the file to the viewer of the platform', async () => {
    const intent = { data: reportFile.contentUri, type: 'application/pdf', flags: 1 };
    const expected =
      Platform.OS === 'ios' ? [reportFile.uri] : ['android.intent.action.VIEW', intent];

    await fileService.openBytes(REPORT);

    expect(openViewer.mock.lastCall).toEqual(expected);
  });

  test('writes the bytes before opening the file', async () => {
    openViewer.mockImplementation(() => reportFile.bytesSync());

    await fileService.openBytes(REPORT);

    expect(openViewer).toHaveReturnedWith(BYTES);
  });

  test('derives the extension from the media type', async () => {
    openViewer.mockImplementation(() => reportFile.exists);

    await fileService.openBytes({ ...REPORT, fileName: 'MRI.html' });

    expect(openViewer).toHaveReturnedWith(true);
  });

  test('deletes the file afterwards', async () => {
    await fileService.openBytes(REPORT);

    expect(reportFile.exists).toBe(false);
  });

  test('deletes the file when opening fails', async () => {
    openViewer.mockRejectedValue(new Error('no viewer'));

    await expect(fileService.openBytes(REPORT)).rejects.toThrow('no viewer');

    expect(reportFile.exists).toBe(false);
  });
});

test.each(['Shared', 'DocumentPicker', 'Print'])('deleteCachedFiles empties %s', async (name) => {
  const file = createCachedFile(name);

  await fileService.deleteCachedFiles();

  expect(file.exists).toBe(false);
});
