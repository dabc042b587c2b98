import { Linking } from 'react-native';

const WEB_ADDRESS = /^(https?):(\/\/[^\s/\\].*)$/i;

/** Opens an http or https address in the browser. False for anything else. */
export async function openWebLink(url: string): Promise<boolean> {
  const [, scheme, rest] = WEB_ADDRESS.exec(url.trim()) ?? [];
  if (!scheme) {
    return false;
  }
  // Android matches a scheme in lower case only.
  return Linking.openURL(`${scheme.toLowerCase()}:${rest}`).then(
    () => true,
    () => false,
  );
}
