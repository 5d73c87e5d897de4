import type { Server } from 'node:http';

import type { Context } from './context';
import type { Worker } from './jobs';
import type { Route } from './route';
import type { SignalListener } from './signals';

/** All that a feature adds to the server. */
export interface Feature {
  routes?: Route[];
  workers?: Worker[];
  listeners?: SignalListener[];
  /** Takes on what Express does not serve. What it returns runs first at shutdown. */
  attach?(server: Server, ctx: Context): () => Promise<void>;
}
