import { runCommand } from '@/server/platform/setupError';

import { buildServer } from './buildServer';
import { exportApp } from './expo';

runCommand(async () => {
  await buildServer('dist/server');
  await exportApp('.', 'dist/web', ['--platform=web', '--source-maps']);
});
