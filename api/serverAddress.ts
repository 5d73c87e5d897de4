import { Platform } from 'react-native';

/** The web app is served by its own server. A phone is told where that is when it is built. */
export function serverAddress(): string {
  const address = Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Brifka server.');
  return address.replace(/\/$/, '');
}
