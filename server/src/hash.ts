import { hash } from 'node:crypto';

import { v5 } from 'uuid';

// Changing it would install the starter articles and the rooms a second time.
const ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-2e7b9a04d852';

/** The same id on every server, for what exists from the first start. */
export function fixedId(name: string): string {
  return v5(name, ID_NAMESPACE);
}

export function sha256(data: string | Buffer): string {
  return hash('sha256', data, 'base64url');
}
