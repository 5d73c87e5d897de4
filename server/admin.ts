import { readCommand } from './adminCommands';
import { workers } from './features';
import { migrateDatabase } from './migrate';
import { openDatabase } from './platform/database';
import { openJobs } from './platform/jobs';
import { createLogger } from './platform/log';
import { loadEnvironment, requireSettings } from './platform/settings';
import { runCommand } from './platform/setupError';

runCommand(async () => {
  const command = readCommand(process.argv.slice(2));
  const { DATABASE_URL } = requireSettings(loadEnvironment(), ['DATABASE_URL']);
  await migrateDatabase(DATABASE_URL);
  const { db, close } = openDatabase(DATABASE_URL, 2);
  const jobs = await openJobs(db, createLogger('error'), workers);
  console.log(await command({ db, jobs: jobs.sink, now: () => new Date() }));
  await jobs.stop();
  await close();
});
