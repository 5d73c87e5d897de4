import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { spawnExpo } from '@/scripts/expo';
import type { Services } from '@/server/platform/context';
import { createFolderStore } from '@/server/platform/files';
import { createLogger } from '@/server/platform/log';
import { runCommand } from '@/server/platform/setupError';
import { startServer } from '@/server/start';

import { databaseName, devDatabaseUrl } from './databases';
import { localSettings } from './localSettings';
import { freePortFrom, lanAddress } from './network';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './sample/logins';
import { prepareSampleDatabase } from './sampleDatabase';
import { standIns } from './standIns';

async function untilAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await sleep(200);
}

function printWelcome(appUrl: string, apiUrl: string, lan: boolean): void {
  const logins = Object.entries(SAMPLE_LOGINS).map(
    ([role, email]) => `  ${role.padEnd(10)}${email}`,
  );
  console.log(
    [
      `\nOpen Brifka at ${appUrl} (API: ${apiUrl})`,
      lan ? `In Expo Go: ${appUrl.replace('http', 'exp')}` : 'For a phone: npm run dev -- --lan',
      `\nSample logins, all with the password ${SAMPLE_PASSWORD}`,
      ...logins,
      '\nMail and SMS codes are printed here. Ctrl-C stops everything.\n',
    ].join('\n'),
  );
}

runCommand(async () => {
  const flag = { type: 'boolean', default: false } as const;
  const { lan, reset } = parseArgs({ options: { lan: flag, reset: flag } }).values;
  const databaseUrl = devDatabaseUrl();
  const apiPort = await freePortFrom('PORT', 4000);
  const appPort = await freePortFrom('APP_PORT', 8081);
  const host = lan ? lanAddress() : 'localhost';
  const [apiUrl, appUrl] = [`http://${host}:${apiPort}`, `http://${host}:${appPort}`];

  const filesFolder = path.join('.cache', 'dev-files', databaseName(databaseUrl));
  const services: Services = {
    ...standIns,
    settings: {
      ...localSettings(databaseUrl, apiPort),
      publicUrl: appUrl,
      ...(lan && { host: '0.0.0.0' }),
    },
    now: () => new Date(),
    log: createLogger('warn'),
    files: createFolderStore(filesFolder),
  };
  await prepareSampleDatabase(services, { filesFolder, reset });
  const server = await startServer(services, {
    appOrigins: [appUrl, `http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`],
  });

  const metro = spawnExpo(['start', '--port', String(appPort), lan ? '--lan' : '--localhost'], {
    cwd: __dirname,
    env: { EXPO_PUBLIC_DEV_API_URL: apiUrl },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill());
  process.once('exit', () => metro.kill());
  metro.once('exit', (code) => runCommand(() => server.stop().then(() => process.exit(code ?? 0))));

  await untilAnswering(`http://localhost:${appPort}/status`);
  printWelcome(appUrl, apiUrl, lan);
});
