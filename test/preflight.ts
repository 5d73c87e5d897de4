import { createScratchDatabase } from '@/dev/databases';
import { runCommand } from '@/server/platform/setupError';

import { findChromium } from './support/chromium';

// Says what is missing now, and not minutes into the run.
runCommand(async () => {
  findChromium();
  await (await createScratchDatabase('test')).drop();
});
