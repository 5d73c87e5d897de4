import type { WebSocket } from 'ws';

import { CLOSE_CODES } from '@/domain/chat';
import type { Me } from '@/domain/member';
import type { Frame } from '@/domain/wire';
import { authenticate } from '@/server/features/members/sessions';
import type { Context } from '@/server/platform/context';
import { Refusal } from '@/server/platform/refusal';
import type { Caller } from '@/server/platform/route';
import type { Connection } from '@/server/platform/socketHub';
import type { InTurn } from '@/server/platform/turns';

import { answerFrame, errorFrame, readFrame, type HeardFrame } from './frames';

const AUTH_DEADLINE_MS = 10_000;
const RECHECK_AFTER_MS = 60_000;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
const MAX_SOCKETS_PER_MEMBER = 50;

const signInRequired = () => new Refusal(401, 'refusals.sign_in_required');
const isApproved = (member: Me | null) => member?.profile?.verificationStatus === 'approved';

/** Every other change of standing is signalled, so only the clock can outdate a reading. */
function nextCheckOf({ subscription }: Me, now: Date): number {
  const planEnds = subscription?.active ? Date.parse(subscription.expiresAt) : 0;
  return Math.min(planEnds, now.getTime() + RECHECK_AFTER_MS);
}

/** Serves one socket, from the frame that signs it in until it closes. */
export function serveSocket(ctx: Context, socket: WebSocket, inMembersTurn: InTurn): void {
  let connection: Connection | undefined;
  let backlog = Promise.resolve();
  const authDeadline = setTimeout(() => refuse(signInRequired()), AUTH_DEADLINE_MS);
  const isOpen = () => socket.readyState === socket.OPEN;

  function send(frame: Frame) {
    // A client that has stopped reading must not fill the server's memory.
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(JSON.stringify(frame));
  }

  function refuse(refusal: Refusal, frame?: HeardFrame) {
    send(errorFrame(refusal, frame));
    if (refusal.status === 413) socket.close(CLOSE_CODES.tooLarge);
    else if (refusal.status === 401) socket.close(CLOSE_CODES.signedOut);
    else if (!connection) socket.close(CLOSE_CODES.restart);
  }

  async function admit({ type, token }: HeardFrame) {
    if (type !== 'auth' || typeof token !== 'string') throw signInRequired();
    const admitted = await authenticate(ctx, token);
    if (!admitted) throw signInRequired();
    if (!isOpen()) return;
    clearTimeout(authDeadline);

    let known: Caller | null = admitted;
    // A change signalled during that first reading reached no socket, so it is not relied on.
    let holdsUntil = 0;
    const recheck = async () => {
      const caller = await authenticate(ctx, token);
      if (!caller) refuse(signInRequired());
      else if (isApproved(known) && !isApproved(caller)) socket.close(CLOSE_CODES.approvalRevoked);
      known = caller;
      holdsUntil = caller ? nextCheckOf(caller, ctx.now()) : Infinity;
      return caller;
    };
    connection = {
      memberId: admitted.id,
      send,
      close: (code) => socket.close(code),
      recheck,
      standing: async () => (ctx.now().getTime() < holdsUntil ? known : recheck()),
    };
    ctx.sockets.add(connection);
    for (const oldest of ctx.sockets.connectionsOf(admitted.id).slice(0, -MAX_SOCKETS_PER_MEMBER))
      oldest.close(CLOSE_CODES.tooManySockets);
    send({ type: 'ready' });
  }

  async function act(frame: HeardFrame) {
    if (!connection) return admit(frame);
    if (frame.type === 'ping') return send({ type: 'pong' });
    const { memberId, recheck, standing } = connection;
    // However many sockets a member floods, their frames hold one database connection.
    await inMembersTurn(memberId, async () => {
      // A message must not slip in between a change of standing and its signal. A receipt may.
      const caller = await (frame.type === 'thread:read' ? standing() : recheck());
      const answer = caller && (await answerFrame(ctx, caller, frame));
      if (answer) send(answer);
    });
  }

  async function hear(bytes: Buffer) {
    if (!connection && !isOpen()) return;
    let frame: HeardFrame | undefined;
    try {
      frame = readFrame(bytes);
      await act(frame);
    } catch (err) {
      if (!(err instanceof Refusal)) ctx.log.error({ err }, 'frame failed');
      refuse(err instanceof Refusal ? err : new Refusal(500, 'refusals.server_error'), frame);
    }
  }

  // Frames are taken in order, and no more are read until those in hand are done.
  socket.on('message', (bytes: Buffer) => {
    socket.pause();
    const heard = backlog.then(async () => {
      await hear(bytes);
      if (backlog === heard) socket.resume();
    });
    backlog = heard;
  });
  // ws has already closed a socket that broke the protocol. Unheard, the event would end the process.
  socket.on('error', () => {});
  socket.once('close', () => {
    clearTimeout(authDeadline);
    if (connection) ctx.sockets.remove(connection);
  });
}
