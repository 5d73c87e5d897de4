import { runCommand, SetupError } from './platform/setupError';

runCommand(async () => {
  throw new SetupError(
    'Usage: npm run admin -- reviewer EMAIL [--revoke] | plan EMAIL buyer|pro UNTIL',
  );
});
