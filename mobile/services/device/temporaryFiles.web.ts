const temporaryFiles = new Map<string, Blob>();

/** The web's counterpart of a file in a phone's cache: an object URL that lives until it is discarded. */
export function createTemporaryFile(content: Blob): string {
  const uri = URL.createObjectURL(content);
  temporaryFiles.set(uri, content);
  return uri;
}

/** Also reads the camera's data URLs and the addresses of stored files. */
export async function readUri(uri: string): Promise<Blob> {
  return temporaryFiles.get(uri) ?? (await fetch(uri)).blob();
}

/** Leaves every other address alone, since an image on screen may be showing it. */
export function discardIfTemporary(uri: string): void {
  if (temporaryFiles.delete(uri)) URL.revokeObjectURL(uri);
}
