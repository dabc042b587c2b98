import { Clipboard } from 'react-native';

export async function copyText(text: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
  } catch (error) {
    // Plain HTTP has no `navigator.clipboard`; this copies through a selection.
    const copied: unknown = Clipboard.setString(text);
    if (!copied) {
      throw error;
    }
  }
}
