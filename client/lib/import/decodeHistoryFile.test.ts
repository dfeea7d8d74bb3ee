import { decodeHistoryFile, MAX_FILE_BYTES } from './decodeHistoryFile';

test('decodes UTF-8', () => {
  expect(decodeHistoryFile(Buffer.from('\uFEFFrègles 🌼'))).toEqual({
    success: true,
    text: 'règles 🌼',
  });
});

test.each([
  ['a ZIP', 'zip_archive', Buffer.from('PK\x03\x04content')],
  ['Latin-1', 'not_utf8', Buffer.from('règles', 'latin1')],
  ['UTF-16', 'not_utf8', Buffer.from('\uFEFFdate', 'utf16le')],
  ['a file over 20 MB', 'file_too_large', Buffer.alloc(MAX_FILE_BYTES + 1)],
])('refuses %s as %s', (_description, cause, bytes) => {
  expect(decodeHistoryFile(bytes)).toEqual({ success: false, cause });
});
