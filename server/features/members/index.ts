import type { Me } from '@/domain/member';
import type { Feature } from '@/server/platform/feature';
import { route } from '@/server/platform/route';

export const members: Feature = {
  routes: [
    route('GET', '/me', 'account', async ({ caller: { sessionId, ...me } }): Promise<Me> => me),
  ],
};
