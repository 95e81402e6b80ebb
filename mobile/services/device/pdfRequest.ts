export interface PdfRequest {
  /** A whole document with its images inlined. Android and the web take their margins from its `@page` rule. */
  html: string;
  /** Any text, with or without `.pdf`. */
  fileName: string;
  /** The rectangle on screen that an iPad's share sheet points at. */
  anchor?: { x: number; y: number; width: number; height: number };
}

/** Keeps a name of four-byte characters within the 255 bytes that file systems allow. */
const MAX_CHARACTERS = 60;

/** The name without its extension, and without what a file system or a `file://` address would misread. */
export function toBaseName(fileName: string): string {
  const plain = fileName.replace(/\.pdf$/i, '').replace(/[\s\p{Cc}/\\:*?"<>|%#^`[\]{}]+/gu, ' ');
  const shortened = [...plain.replace(/^[ .]+/, '')].slice(0, MAX_CHARACTERS).join('');
  return shortened.trimEnd() || 'Report';
}
