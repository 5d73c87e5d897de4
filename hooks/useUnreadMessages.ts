import { useUnreadMessagesQuery } from '@/api/endpoints/threads';
import { obstacleTo } from '@/domain/access';

import { useMe } from './useMe';

/** How many messages await the member. None while Messages is locked. */
export function useUnreadMessages(): number {
  const me = useMe().data;
  const skip = !me || obstacleTo('member', me) !== null;
  return useUnreadMessagesQuery(undefined, { skip }).currentData?.count ?? 0;
}
