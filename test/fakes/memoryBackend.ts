import { randomUUID } from 'node:crypto';

import { obstacleTo } from '@/domain/access';
import { notFound, Refusal } from '@/server/platform/refusal';

import { chatRoutes, answerFrame } from './routes/chat';
import { finderRoutes } from './routes/finder';
import { memberRoutes, newMember } from './routes/members';
import { stockRoutes } from './routes/stock';

const TIMEOUT_MS = 10_000;

/** Keyed by method, path and gate. */
export const ROUTES = { ...memberRoutes, ...stockRoutes, ...finderRoutes, ...chatRoutes };

const FAULTS = {
  403: new Refusal(403, 'refusals.subscription_required'),
  500: new Refusal(500, 'refusals.server_error'),
};

/**
 * A `Backend` in memory, with the real server's JSON shapes and few of its rules.
 * test/server/contract.test.ts holds the two together.
 */
export function memoryBackend() {
  const data = {
    members: [],
    listings: [],
    events: [],
    requirements: [],
    offers: [],
    submissions: [],
    threads: [],
  };
  const tokens = new Map();
  const routesAnswered = new Set();
  let faults = [];

  function signIn(member) {
    const token = randomUUID();
    tokens.set(token, member);
    return token;
  }

  function answer({ method = 'GET', path, params = {}, body = {} }, me) {
    for (const [route, handle] of Object.entries(ROUTES)) {
      const [verb, pattern, gate] = route.split(' ');
      const match = verb === method && path.match(`^${pattern.replace(':id', '([0-9a-f-]{36})')}$`);
      if (!match) continue;
      if (gate && !me) throw new Refusal(401, 'refusals.sign_in_required');
      const obstacle = gate && obstacleTo(gate, me);
      if (obstacle) throw new Refusal(403, `refusals.${obstacle}`);
      const result = handle({ data, me, id: match[1], query: params, body, signIn });
      routesAnswered.add(route);
      return result;
    }
    throw notFound();
  }

  async function send(request, headers) {
    const fault = faults.findLast(({ paths }) => paths.test(request.path)) ?? {};
    if (fault.delayMs)
      await new Promise((resolve) => setTimeout(resolve, Math.min(fault.delayMs, TIMEOUT_MS)));
    if (fault.delayMs >= TIMEOUT_MS) return { status: null, cause: 'timeout' };
    if (fault.unreachable) return { status: null, cause: 'unreachable' };
    try {
      if (fault.status) throw FAULTS[fault.status];
      const result = answer(request, tokens.get(headers.Authorization?.replace('Bearer ', '')));
      return result
        ? { status: 200, data: JSON.parse(JSON.stringify(result)) }
        : { status: 204, data: '' };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, data: error.toBody('en') };
    }
  }

  return {
    address: 'http://brifka.test',
    send,
    data,
    routesAnswered,
    /** For `scriptedSocket`, so that what is sent over it is kept here. */
    answerFrame: (frame, token) => answerFrame(data, tokens.get(token), frame),
    /** From now on, these paths meet `{ delayMs }`, `{ unreachable: true }` or `{ status }`. */
    misbehave: (paths, fault) => void faults.push({ paths, ...fault }),
    recover: () => void (faults = []),
    endSessions: () => tokens.clear(),
    /** A member who has joined, with a way to act as them that no fault affects. */
    enrol(profile = {}) {
      const member = newMember(profile);
      data.members.push(member);
      return {
        ...member,
        token: signIn(member),
        post: (path, body) => answer({ method: 'POST', path, body }, member),
      };
    },
  };
}
