import { useMemo } from 'react';

import { joinMessages, type Message, type Thread } from '@/domain/chat';
import { useAccount } from '@/hooks/useMe';
import { useUnsentMessages } from '@/hooks/useOutbox';

import { timelineOf, type TimelineRow } from './timeline';

/** All that is known of a thread: its loaded messages, its last one, and those in the outbox. */
export function useTimeline(
  { id, lastMessage, otherReadSeq }: Thread,
  loaded?: Message[],
): TimelineRow[] {
  const memberId = useAccount().id;
  const unsent = useUnsentMessages();
  return useMemo(
    () =>
      timelineOf(
        joinMessages(lastMessage ? [lastMessage] : [], loaded ?? []),
        unsent.filter(({ threadId }) => threadId === id),
        { memberId, otherReadSeq },
      ),
    [id, lastMessage, loaded, unsent, memberId, otherReadSeq],
  );
}
