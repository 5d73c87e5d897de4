import { exportApp } from '@/scripts/expo';
import { runCommand } from '@/server/platform/setupError';

runCommand(() => exportApp('dev', 'dev/dist', ['--platform', 'web']));
