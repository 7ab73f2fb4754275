import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

/** A4 in points. expo-print defaults to US Letter. */
export const A4_PAGE = { width: 595, height: 842 } as const;

const UNIFORM_TYPES = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
} as const;

export interface SharedFile {
  fileName: string;
  mimeType: keyof typeof UNIFORM_TYPES;
  content: string | Uint8Array;
}

/** Hands documents to the system's print dialog and share sheet. */
export interface Documents {
  printHtml(html: string): Promise<void>;
  shareHtmlAsPdf(html: string, fileName: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPES[mimeType] });
}

export const nativeDocuments: Documents = {
  printHtml: (html) => Print.printAsync({ html, ...A4_PAGE }),
  async shareHtmlAsPdf(html, fileName) {
    const { uri } = await Print.printToFileAsync({ html, ...A4_PAGE });
    const printedFile = new File(uri);
    const content = await printedFile.bytes();
    printedFile.delete();
    await shareFile({ fileName, mimeType: 'application/pdf', content });
  },
  shareFile,
};
