import { existsSync } from 'node:fs';

import which from 'which';

import { loadEnvironment } from '@/server/platform/settings';
import { SetupError } from '@/server/platform/setupError';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function findChromium() {
  const found =
    loadEnvironment().CHROMIUM_PATH ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (found && existsSync(found)) return found;
  throw new SetupError(
    'Chromium was not found. Install it, or set CHROMIUM_PATH to its program file.',
  );
}

/** Playwright's `storageState` for a browser that holds this token, or for a guest's. */
export function signedInStorage(origin: string, token?: string) {
  const session = {
    name: 'brifka.session',
    value: JSON.stringify({ token: JSON.stringify(token) }),
  };
  return { cookies: [], origins: token ? [{ origin, localStorage: [session] }] : [] };
}
