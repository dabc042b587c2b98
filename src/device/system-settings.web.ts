// No page may open the browser's own settings.
export async function openSystemSettings(): Promise<boolean> {
  return false;
}
