import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { SetupError } from '@/server/platform/setupError';

export async function freePortFrom(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] ?? usual);
  const probe = createServer();
  try {
    await once(probe.listen(port, '127.0.0.1'), 'listening');
  } catch {
    throw new SetupError(
      `Port ${port} is in use. Stop what is using it, or set ${setting} to a free one.`,
    );
  }
  await once(probe.close(), 'close');
  return port;
}

export function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((one) => one?.family === 'IPv4' && !one.internal);
  if (!found) throw new SetupError('This machine is on no network. Join one, or leave out --lan.');
  return found.address;
}
