import type { FunctionComponent } from 'react';

export async function notBuilt(): Promise<FunctionComponent<object>> {
  return (await import('@/screens/NotBuiltScreen')).NotBuiltScreen;
}
