import { threadsApi, useThreadQuery } from '@/api/endpoints/threads';
import type { Query } from '@/components/ui';
import type { Thread } from '@/domain/chat';

/** A thread. Its row in the list stands in until it loads, which offline may be never. */
export function useThread(id: string): Query<Thread> {
  const query = useThreadQuery(id);
  const { listed } = threadsApi.endpoints.threads.useInfiniteQueryState(
    { view: 'all', q: '' },
    {
      selectFromResult: ({ data }) => ({
        listed: data?.pages.flatMap(({ items }) => items).find((thread) => thread.id === id),
      }),
    },
  );
  return { ...query, currentData: query.currentData ?? listed };
}
