import type { Settings } from '@/server/platform/settings';

/** Settings for a server on this machine. Port 0 takes any free one. */
export function localSettings(databaseUrl: string, port = 0): Settings {
  return {
    databaseUrl,
    databasePoolSize: 10,
    host: '127.0.0.1',
    port,
    publicUrl: 'http://localhost',
    supportEmail: 'members@brifka.example',
    trustedProxies: 0,
  };
}

/** For data that can be made again: commits do not wait for the disk. */
export function withFastCommits(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '-c synchronous_commit=off');
  return url.href;
}
