import { Stack } from 'expo-router';

export const unstable_settings = { anchor: 'welcome' };

/** A stack of their own, so that signing in leaves none of these screens to go back to. */
export default function SignInStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
