import { findChromium } from '@/dev/browser';
import { createScratchDatabase } from '@/dev/databases';
import { runCommand } from '@/server/platform/setupError';

// Says what is missing now, and not minutes into the run.
runCommand(async () => {
  findChromium();
  await (await createScratchDatabase('test')).drop();
});
