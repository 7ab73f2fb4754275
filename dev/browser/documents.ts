import type { Documents } from '@/app/services/documents';

function downloadFile(fileName: string, mimeType: string, content: string | Uint8Array): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Downloads replace the share sheet. A page cannot render a PDF, so it downloads the HTML. */
export const browserDocuments: Documents = {
  printHtml: async (html) => downloadFile('print.html', 'text/html', html),
  shareHtmlAsPdf: async (html, fileName) => downloadFile(`${fileName}.html`, 'text/html', html),
  shareFile: async ({ fileName, mimeType, content }) => downloadFile(fileName, mimeType, content),
};
