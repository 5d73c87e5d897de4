import { LIMITS } from '../limits';
import { number, object, optionalText, text, uuid, type InferType } from '../validation';
import type { RefusalBody } from '../wire';
import type { Message } from './types';

const MAX_SEQ = 2 ** 31 - 1;

export const seq = () => number().integer().min(0).max(MAX_SEQ);

export const messageSchema = object({
  threadId: uuid().required(),
  clientId: text(100).required(),
  photoUrl: optionalText(100),
  text: text(LIMITS.noteLength)
    .default('')
    .when('photoUrl', ([photoUrl], schema) => (photoUrl ? schema : schema.required())),
});
export type MessageInput = InferType<typeof messageSchema>;

/** Without `seq`, the whole thread has been read. */
export const readingSchema = object({ threadId: uuid().required(), seq: seq().default(MAX_SEQ) });
export type Reading = InferType<typeof readingSchema>;

export type ServerFrame =
  | { type: 'ready' | 'pong' | 'access:changed' }
  | { type: 'message:new'; message: Message }
  | { type: 'thread:read'; threadId: string; readerId: string; seq: number }
  | { type: 'unread:count'; count: number }
  | ({ type: 'error'; status: number; clientId?: string } & RefusalBody);

export const CLOSE_CODES = {
  tooLarge: 1009,
  /** Reconnect and catch up. */
  restart: 1012,
  signedOut: 4401,
  approvalRevoked: 4403,
  tooManySockets: 4429,
} as const;
