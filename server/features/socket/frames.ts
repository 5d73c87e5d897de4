import { messageSchema, readingSchema, type ServerFrame } from '@/domain/chat';
import { LANGUAGES } from '@/domain/language';
import { LIMITS } from '@/domain/limits';
import { isOneOf } from '@/domain/text';
import { markRead, postMessage } from '@/server/features/chat/posting';
import type { Context } from '@/server/platform/context';
import { parse, Refusal } from '@/server/platform/refusal';
import type { Caller } from '@/server/platform/route';
import { enforceGate } from '@/server/platform/router';

export const MAX_FRAME_BYTES = LIMITS.frameKilobytes * 1024;

/** What a client sent, of which nothing is known yet. */
export type HeardFrame = Record<string, unknown>;

const malformed = () => new Refusal(400, 'refusals.malformed_request');

export function readFrame(bytes: Buffer): HeardFrame {
  if (bytes.length > MAX_FRAME_BYTES) {
    const params = { max: LIMITS.frameKilobytes };
    throw new Refusal(413, 'refusals.body_too_large', { params });
  }
  try {
    return JSON.parse(bytes.toString()) ?? {};
  } catch {
    throw malformed();
  }
}

/** Acts on a signed-in caller's frame. What both members must hear reaches them by signal. */
export async function answerFrame(
  ctx: Context,
  caller: Caller,
  frame: HeardFrame,
): Promise<ServerFrame | void> {
  enforceGate('member', caller);
  if (frame.type === 'thread:read') return markRead(ctx, caller.id, parse(readingSchema, frame));
  if (frame.type !== 'message:send') throw malformed();
  const { message, isRepeat } = await postMessage(ctx, caller.id, parse(messageSchema, frame));
  if (isRepeat) return { type: 'message:new', message };
}

/** A refusal, in the language that the refused frame names and with its `clientId`. */
export function errorFrame(refusal: Refusal, { language, clientId }: HeardFrame = {}): ServerFrame {
  return {
    type: 'error',
    status: refusal.status,
    ...refusal.toBody(isOneOf(LANGUAGES, language) ? language : 'en'),
    ...(typeof clientId === 'string' && { clientId }),
  };
}
