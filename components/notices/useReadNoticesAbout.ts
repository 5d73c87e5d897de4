import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useReadNoticesMutation, useUnreadNoticesQuery } from '@/api/endpoints/notices';

/** Looking at a requirement reads its notices, and those that arrive while it is in front. */
export function useReadNoticesAbout(requirementId: string): void {
  const unread = useUnreadNoticesQuery().data?.count;
  const [markRead] = useReadNoticesMutation();
  useFocusEffect(
    useCallback(() => {
      if (unread) void markRead({ requirementId });
    }, [markRead, requirementId, unread]),
  );
}
