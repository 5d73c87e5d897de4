import { Stack } from 'expo-router';

import { hiddenWhenCovered, STACK_OPTIONS } from '@/components/shell/screenStacking';

export const unstable_settings = { anchor: 'index' };

export default function SellerStack() {
  return <Stack screenOptions={STACK_OPTIONS} screenLayout={hiddenWhenCovered} />;
}
