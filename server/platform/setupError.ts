/** A fault in the set-up whose message gives the fix, so it is shown without a stack trace. */
export class SetupError extends Error {}

export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
