import { toBaseName, type PdfRequest } from './pdfRequest';

const FRAME_ID = 'print-frame';

/** The frame stays until the next print, because some browsers are still reading it after `print` returns. */
async function loadInHiddenFrame(html: string): Promise<Window> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, inert: true });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  // Safari prints an undisplayed frame blank.
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  if (!frame.contentWindow) throw new Error('The report could not be prepared for printing. Try again.');
  return frame.contentWindow;
}

/** Opens the browser's print dialog, whose "Save as PDF" names the file after the title. */
export async function sharePdf({ html, fileName }: PdfRequest): Promise<void> {
  const report = await loadInHiddenFrame(html);
  const pageTitle = document.title;
  // Chromium reads the page's title, and Firefox the frame's.
  document.title = report.document.title = toBaseName(fileName);
  report.print();
  document.title = pageTitle;
}
