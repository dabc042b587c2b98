// Reading a `blob:` address back would need a looser content security policy.
const blobs = new Map<string, { blob: Blob; isKept: boolean }>();

export function addressOf(blob: Blob, isKept = false): string {
  const uri = URL.createObjectURL(blob);
  blobs.set(uri, { blob, isKept });
  return uri;
}

export function blobAt(uri: string): Blob {
  const entry = blobs.get(uri);
  if (!entry) {
    throw new Error('The file was discarded');
  }
  return entry.blob;
}

export function release(uri: string): void {
  blobs.delete(uri);
  URL.revokeObjectURL(uri);
}

export function isScratch(uri: string): boolean {
  return blobs.get(uri)?.isKept === false;
}

export function scratchAddresses(): string[] {
  return [...blobs.keys()].filter(isScratch);
}
