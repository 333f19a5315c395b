const blobsByUri = new Map<string, Blob>();

/** Returns an object URL, which `Image` displays as a phone displays a file URI. */
export function registerFile(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function isFileRegistered(uri: string): boolean {
  return blobsByUri.has(uri);
}

export function readFile(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (blob === undefined) {
    throw new Error(`ENOENT: no such file: ${uri}`);
  }
  return blob;
}

export function unregisterFile(uri: string): void {
  blobsByUri.delete(uri);
}
