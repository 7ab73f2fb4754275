import { type Page, test } from '@playwright/test';

import { type Device } from './device';
import { receiveSharedFile } from './documentFlows';

export const A4_SIZE = '595x842';

export interface PrintedDocument {
  fileName: string;
  /** The document, laid out for print. */
  page: Page;
  /** The size of each PDF page in points, such as "595x842". */
  pageSizes: string[];
  fontNames: string[];
}

/** Presses Share, and prints the HTML to screenshots/<project>/<name>.pdf as a phone would. */
export async function printSharedDocument(device: Device, name: string): Promise<PrintedDocument> {
  const { fileName, text } = await receiveSharedFile(device, device.t('documents.share'));
  const page = await device.page.context().newPage();
  await page.emulateMedia({ media: 'print' });
  await page.setContent(text);
  const path = `screenshots/${test.info().project.name}/${name}.pdf`;
  // Chromium leaves a PDF's dictionaries uncompressed, so patterns can read them.
  const pdf = (await page.pdf({ path, preferCSSPageSize: true })).toString('latin1');
  const pageSizes = [...pdf.matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map(
    ([, width, height]) => `${Math.round(Number(width))}x${Math.round(Number(height))}`,
  );
  const fontNames = [...pdf.matchAll(/\/FontName \/\w+\+(\S+)/g)].map(([, font]) => String(font));
  return { fileName, page, pageSizes, fontNames };
}
