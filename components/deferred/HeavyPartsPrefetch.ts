import { useHeavyParts } from './useHeavyParts';

const AFTER_FIRST_SCREEN_MS = 1500;

/** Has the parts ready before they are needed, and before a connection can be lost. */
export function HeavyPartsPrefetch() {
  useHeavyParts(AFTER_FIRST_SCREEN_MS);
  return null;
}
