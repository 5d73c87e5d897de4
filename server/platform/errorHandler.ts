import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { LIMITS } from '@/domain/limits';

import { pointsAtDeletedRow } from './database';
import { notFound, Refusal } from './refusal';
import { languageOf } from './router';

function asRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  if (pointsAtDeletedRow(error)) return notFound();
  // Express and its body parser mark a caller's fault with a 4xx status.
  const { status = 500 } = error as { status?: number };
  if (status === 413) {
    return new Refusal(413, 'refusals.body_too_large', { params: { max: LIMITS.jsonKilobytes } });
  }
  return status < 500 ? new Refusal(status, 'refusals.malformed_request') : null;
}

export function errorHandler(log: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    if (response.headersSent || response.destroyed) return void response.destroy();
    const refusal = asRefusal(error);
    if (!refusal) log.error({ err: error, path: request.path }, 'request failed');
    const answer = refusal ?? new Refusal(500, 'refusals.server_error');
    const { retryAfterSeconds } = answer.details;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(answer.status).json(answer.toBody(languageOf(request)));
  };
}
