import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'drizzle-orm';

import type { Context } from './context';
import { connect } from './database';

const CHANNEL = 'brifka';
const RECONNECT_MS = 500;

export interface SignalListener {
  signal: string;
  handle(ctx: Context, payload: unknown): Promise<void> | void;
}

/**
 * Word to every server process. Sent inside a transaction, it arrives only after the commit.
 * Payloads carry ids, since PostgreSQL stops them at 8,000 bytes.
 */
export function defineSignal<Payload>(signal: string) {
  return {
    async send({ db }: Pick<Context, 'db'>, ...payloads: Payload[]): Promise<void> {
      const texts = payloads.map((payload) => JSON.stringify({ signal, payload }));
      await db.execute(
        sql`select pg_notify(${CHANNEL}, text) from unnest(${sql.param(texts)}::text[]) as text`,
      );
    },
    listener(handle: (ctx: Context, payload: Payload) => Promise<void> | void): SignalListener {
      return { signal, handle };
    },
  };
}

/** Listens until stopped. `onGap` runs after each reconnection, since signals were missed. */
export async function listenForSignals(
  ctx: Context,
  listeners: SignalListener[],
  onGap: () => void,
) {
  let stopped = false;

  async function deliver(text: string) {
    const { signal, payload } = JSON.parse(text);
    for (const listener of listeners) {
      if (listener.signal === signal) await listener.handle(ctx, payload);
    }
  }

  async function subscribe() {
    const subscriber = await connect(ctx.settings.databaseUrl);
    subscriber.on('notification', ({ payload = '{}' }) => {
      deliver(payload).catch((err: unknown) => ctx.log.error({ err }, 'signal failed'));
    });
    await subscriber.query(`listen ${CHANNEL}`);
    subscriber.once('end', () => void resubscribe());
    return subscriber;
  }

  async function resubscribe() {
    while (!stopped) {
      try {
        client = await subscribe();
        return stopped ? await client.end() : onGap();
      } catch (err) {
        ctx.log.warn({ err }, 'cannot listen for signals');
        await sleep(RECONNECT_MS);
      }
    }
  }

  let client = await subscribe();
  return async function stop() {
    stopped = true;
    await client.end();
  };
}
