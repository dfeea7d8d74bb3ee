import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deleteCacheDirectories } from './fileCache';
import { type PdfDocument, pdfService } from './pdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SUMMARY: PdfDocument = { html: 'Score 65', paperSize: 'A4', fileName: 'Health summary.pdf' };

function getSharedFile(): File {
  return new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    const file = new File(Paths.cache, 'Print', 'generated.pdf');
    file.create({ intermediates: true });
    file.write(`%PDF ${options?.html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('passes the printed file to the share sheet', async () => {
  await pdfService.sharePdf(SUMMARY);

  expect(await getSharedFile().text()).toBe('%PDF Score 65');
});

test('shares the file under the given name', async () => {
  await pdfService.sharePdf(SUMMARY);

  expect(getSharedFile().name).toBe('Health summary.pdf');
});

test('declares the file as a PDF', async () => {
  await pdfService.sharePdf(SUMMARY);

  const expected = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), expected);
});

test.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
] as const)('prints %s at %i by %i points', async (paperSize, width, height) => {
  await pdfService.sharePdf({ ...SUMMARY, paperSize });

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
});

test('replaces an earlier export of the same name', async () => {
  await pdfService.sharePdf(SUMMARY);

  await pdfService.sharePdf({ ...SUMMARY, html: 'Score 70' });

  expect(await getSharedFile().text()).toBe('%PDF Score 70');
});

test('stores the file in a directory that sign-out deletes', async () => {
  await pdfService.sharePdf(SUMMARY);

  deleteCacheDirectories();

  expect(getSharedFile().exists).toBe(false);
});
