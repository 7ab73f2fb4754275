import type { Documents, PickedFile } from '@/app/services/documents';

export function buildPickedFile(content: string | Uint8Array): PickedFile {
  const bytes = Buffer.from(content);
  return { name: 'export.csv', byteCount: bytes.length, readBytes: async () => bytes };
}

/** Without `pickedFile`, the picker acts as if it was dismissed. */
export function createFakeDocuments(pickedFile: PickedFile | null = null): jest.Mocked<Documents> {
  return {
    printHtml: jest.fn(),
    shareHtmlAsPdf: jest.fn(),
    shareFile: jest.fn(),
    pickCsvFile: jest.fn().mockResolvedValue(pickedFile),
    readAssetAsBase64: jest.fn().mockResolvedValue('AAAA'),
  };
}
