import { callServer } from '../client';

const LONG_WORK_MS = 300_000;

export const exportStock = () =>
  callServer<string>({ path: '/listings/export', timeoutMs: LONG_WORK_MS });
