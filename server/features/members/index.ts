import type { Me } from '@/domain/member';
import type { Feature } from '@/server/platform/feature';
import { recurring } from '@/server/platform/jobs';
import { route } from '@/server/platform/route';

import { forgetExpiredSessions } from './sessions';

export const members: Feature = {
  routes: [
    route('GET', '/me', 'account', async ({ caller: { sessionId, ...me } }): Promise<Me> => me),
  ],
  workers: [recurring('forget-sessions', '15 * * * *', forgetExpiredSessions)],
};
