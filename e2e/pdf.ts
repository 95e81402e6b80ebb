import type { Browser } from '@playwright/test';
import { extractImages, extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

/** Prints a document as Chromium's "Save as PDF" does, with no network. */
export async function printToPdf(browser: Browser, html: string): Promise<Buffer> {
  const context = await browser.newContext({ offline: true });
  try {
    const page = await context.newPage();
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await context.close();
  }
}

const hex = (channels: Iterable<number>) => `#${Buffer.from([...channels]).toString('hex')}`;

/**
 * What a PDF really holds. Text has single spaces, sizes are in points, and colours are lower-case `#rrggbb`:
 * `colours` are those of shapes and text, and an image's `colour` is that of its middle pixel.
 */
export async function readPdf(bytes: Uint8Array) {
  const { OPS } = await getResolvedPDFJS();
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { stopAtErrors: true });
  const pages = (await extractText(pdf)).text.map((text) => text.normalize('NFKC').replace(/\s+/g, ' '));
  const colours = new Set<string>();
  const images: { page: number; width: number; height: number; colour: string }[] = [];
  for (let page = 1; page <= pdf.numPages; page++) {
    const { fnArray, argsArray } = await (await pdf.getPage(page)).getOperatorList();
    for (const [index, operator] of fnArray.entries()) {
      if (operator === OPS.setFillRGBColor || operator === OPS.setStrokeRGBColor) colours.add(argsArray[index][0]);
    }
    for (const { width, height, channels, data } of await extractImages(pdf, page)) {
      const middle = (Math.floor(height / 2) * width + Math.floor(width / 2)) * channels;
      images.push({ page, width, height, colour: hex(data.subarray(middle, middle + 3)) });
    }
  }
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  await pdf.destroy();
  return { text: pages.join(' '), pages, images, colours: [...colours], size: { width, height } };
}
