const temporaryFiles = new Map<string, Blob>();

/** The web's counterpart of a file in a phone's cache: an object URL that lives until it is discarded. */
export function createTemporaryFile(content: Blob): string {
  const uri = URL.createObjectURL(content);
  temporaryFiles.set(uri, content);
  return uri;
}

/** Also reads the addresses of stored files. */
export async function readUri(uri: string): Promise<Blob> {
  return temporaryFiles.get(uri) ?? (await fetch(uri)).blob();
}

export function discardTemporaryFile(uri: string): void {
  temporaryFiles.delete(uri);
  URL.revokeObjectURL(uri);
}
