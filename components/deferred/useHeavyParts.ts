import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

type HeavyParts = typeof import('./heavyParts');

const RETRY_MS = 3000;

// A phone has one bundle, so it has nothing to wait for.
export const bundledParts: HeavyParts | undefined =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  Platform.OS === 'web' ? undefined : require('./heavyParts');

let loaded = bundledParts;

/** Undefined until a browser has fetched them, which it starts to do after `delayMs`. */
export function useHeavyParts(delayMs = 0): HeavyParts | undefined {
  const [parts, setParts] = useState(loaded);

  useEffect(() => {
    if (parts) return;
    let timer: ReturnType<typeof setTimeout>;
    function load() {
      timer = setTimeout(load, RETRY_MS);
      import('./heavyParts').then(
        (fetched) => setParts((loaded = fetched)),
        () => {},
      );
    }
    timer = setTimeout(load, delayMs);
    return () => clearTimeout(timer);
  }, [parts, delayMs]);

  return parts;
}
