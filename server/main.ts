import path from 'node:path';

import { createFolderStore } from './platform/files';
import { createLogger } from './platform/log';
import { createSmtpMailer } from './platform/mail';
import { refuseSampleDatabase } from './platform/sampleMark';
import { loadEnvironment, readProductionSettings } from './platform/settings';
import { runCommand } from './platform/setupError';
import { startServer } from './start';

runCommand(async () => {
  const { settings, smtpUrl, mailFrom, filesDir } = readProductionSettings(loadEnvironment());
  await refuseSampleDatabase(settings.databaseUrl);
  const log = createLogger('info');
  // pg-boss 10 does not await its record of a finished job, so a cut connection would end us.
  process.on('unhandledRejection', (err) => log.error({ err }, 'unhandled rejection'));
  const server = await startServer(
    {
      settings,
      log,
      now: () => new Date(),
      mailer: createSmtpMailer(smtpUrl, mailFrom),
      files: createFolderStore(filesDir),
    },
    { webFolder: path.join(__dirname, '../web') },
  );
  log.info({ host: settings.host, port: server.port }, 'listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      log.info({ signal }, 'stopping');
      runCommand(() => server.stop().then(() => process.exit(0)));
    });
  }
});
