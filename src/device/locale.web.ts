export function deviceLanguageTags(): string[] {
  return [...navigator.languages];
}
