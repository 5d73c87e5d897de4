import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

// With these, Expo's commands need no internet.
const SELF_CONTAINED = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function spawnExpo(
  args: string[],
  { cwd, env }: { cwd?: string; env?: object } = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, ...SELF_CONTAINED, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function exportApp(project: string, folder: string, flags: string[]): Promise<void> {
  const args = ['export', '--output-dir', path.resolve(folder), ...flags];
  const [code] = await once(
    spawnExpo(args, { cwd: project, env: { NODE_ENV: 'production' } }),
    'exit',
  );
  if (code !== 0) throw new Error(`expo export ended with code ${code}.`);
}
