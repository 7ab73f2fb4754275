import type { Documents, PickedFile } from '@/app/services/documents';
import { Asset } from 'expo-asset';

function downloadFile(fileName: string, mimeType: string, content: string | Uint8Array): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = fileName;
  link.click();
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickCsvFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function readAssetAsBase64(assetModule: number | string): Promise<string> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  const blob = await response.blob();
  const reader = new FileReader();
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Downloads replace the share sheet. A page cannot render a PDF, so it downloads the HTML. */
export const browserDocuments: Documents = {
  printHtml: async (html, fileName) => downloadFile(`print-${fileName}.html`, 'text/html', html),
  shareHtmlAsPdf: async (html, fileName) => downloadFile(`${fileName}.html`, 'text/html', html),
  shareFile: async ({ fileName, mimeType, content }) => downloadFile(fileName, mimeType, content),
  pickCsvFile,
  readAssetAsBase64,
};
