import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { nativeDocuments } from '../documents';

// This service is the boundary to the native modules, so its test has to replace them.
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/random.pdf' })),
  printAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments: string[]) => ({
    uri: segments.join('/'),
    bytes: jest.fn(),
    create: jest.fn(),
    delete: jest.fn(),
    write: jest.fn(),
  })),
}));

function failPrinting(code: string): void {
  jest.mocked(Print.printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('a PDF is rendered on A4', async () => {
  await nativeDocuments.shareHtmlAsPdf('<p>', 'board.pdf');

  expect(Print.printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>', width: 595, height: 842 }),
  );
});

test('a PDF is shared under its own name', async () => {
  await nativeDocuments.shareHtmlAsPdf('<p>', 'board.pdf');

  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/board.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('dismissing the print dialog is not an error', async () => {
  failPrinting('ERR_PRINT_INCOMPLETE');

  await expect(nativeDocuments.printHtml('<p>', 'board.pdf')).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  failPrinting('ERR_PRINTING_JOB_FAILED');

  await expect(nativeDocuments.printHtml('<p>', 'board.pdf')).rejects.toThrow();
});
