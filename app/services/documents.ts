import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { A4_PAGE, PAGE_MARGIN } from '@/app/constants/paper';

const UNIFORM_TYPES = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
} as const;

/** Android's file providers and mail apps label a CSV file with any of these. */
const CSV_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

const PDF_OPTIONS = {
  // The default is US Letter.
  ...A4_PAGE,
  // iOS takes the margins from here, and Android from the document's `@page` rule.
  margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
  // Android's WebView otherwise applies the system's font scale.
  textZoom: 100,
};

export interface SharedFile {
  fileName: string;
  mimeType: keyof typeof UNIFORM_TYPES;
  content: string | Uint8Array;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** The system's print dialog, share sheet and file picker. Dismissing one is not an error. */
export interface Documents {
  printHtml(html: string, fileName: string): Promise<void>;
  shareHtmlAsPdf(html: string, fileName: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to null when the picker is dismissed. */
  pickCsvFile(): Promise<PickedFile | null>;
  /** `assetModule` is the value that importing a bundled file yields. */
  readAssetAsBase64(assetModule: number | string): Promise<string>;
}

function writeCacheFile(fileName: string, content: SharedFile['content']): File {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

/** expo-print names its file with a UUID, which the recipient and the print queue would show. */
async function renderPdf(html: string, fileName: string): Promise<File> {
  const { uri } = await Print.printToFileAsync({ html, ...PDF_OPTIONS });
  const printedFile = new File(uri);
  const content = await printedFile.bytes();
  printedFile.delete();
  return writeCacheFile(fileName, content);
}

function openShareSheet(file: File, mimeType: SharedFile['mimeType']): Promise<void> {
  return Sharing.shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPES[mimeType] });
}

/** iOS rejects with this code when the print dialog is dismissed. */
function isPrintDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const nativeDocuments: Documents = {
  async printHtml(html, fileName) {
    // Given HTML, Android's dialog would lay it out again for the printer's default paper.
    const { uri } = await renderPdf(html, fileName);
    try {
      await Print.printAsync({ uri });
    } catch (error) {
      if (!isPrintDismissal(error)) throw error;
    }
  },
  async shareHtmlAsPdf(html, fileName) {
    await openShareSheet(await renderPdf(html, fileName), 'application/pdf');
  },
  async shareFile({ fileName, mimeType, content }) {
    await openShareSheet(writeCacheFile(fileName, content), mimeType);
  },
  async pickCsvFile() {
    const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, byteCount: file.size, readBytes: () => file.bytes() };
  },
  async readAssetAsBase64(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return new File(asset.localUri ?? asset.uri).base64();
  },
};
