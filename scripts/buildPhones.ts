import { runCommand } from '@/server/platform/setupError';

import { exportApp } from './expo';

// Proves that the app bundles for both phones. A store build makes its own bundle, so this one is
// spared minifying and Hermes's compiler, which has no build for Arm Linux.
runCommand(() =>
  exportApp('.', 'dist/phones', [
    '--platform=ios',
    '--platform=android',
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
  ]),
);
