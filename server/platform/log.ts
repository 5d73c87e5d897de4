import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

// Drizzle's message lists the query's parameters and PostgreSQL's `detail` quotes the row, so
// errors are logged by these few members only.
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...describeError(error.cause), query: error.query.slice(0, 2000) };
  }
  const { name, message, code, stack } = (error ?? {}) as NodeJS.ErrnoException;
  return { name, message, code, stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: describeError }, timestamp: pino.stdTimeFunctions.isoTime },
    destination,
  );
}
