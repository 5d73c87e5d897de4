import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { api } from '@/api/client';
import { STOCK_TAGS } from '@/api/endpoints/listings';
import { useNoticeChoicesQuery, useReadNoticesMutation } from '@/api/endpoints/notices';
import type { NoticeFrame } from '@/domain/notice';
import { useMe } from '@/hooks/useMe';
import { useSocketFrame } from '@/hooks/useSocketFrame';
import { useAppDispatch } from '@/hooks/useStore';
import { toast } from '@/utils/toast';

import { useNoticeFace } from './useNoticeFace';

const OUTDATED_BY = {
  match: ['Incoming', 'Analytics'],
  response: ['Requirements'],
  accepted: ['Incoming', 'Threads', 'Analytics'],
  declined: ['Incoming'],
  review: ['Me', 'Verifications'],
  lapse: ['Me', ...STOCK_TAGS],
} as const;

/** Mounted while a member is signed in. It refreshes what each notice outdates, and shows it. */
export function NoticeListener() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const faceOf = useNoticeFace();
  const [markRead] = useReadNoticesMutation();
  const { data: choices } = useNoticeChoicesQuery(undefined, { skip: !useMe().data?.profile });

  useSocketFrame<NoticeFrame>('notice:new', ({ notice, count }) => {
    dispatch(api.util.invalidateTags(['Notices', ...OUTDATED_BY[notice.kind]]));
    if (choices?.popUps === false) return;
    if (count > 1)
      return toast(t('notices.manyMatches', { number: count }), 'info', () =>
        router.push('/notices'),
      );
    const { title, detail, href } = faceOf(notice);
    toast({ title, detail }, 'info', () => {
      void markRead({ id: notice.id });
      router.navigate(href);
    });
  });

  useSocketFrame('notice:read', () => dispatch(api.util.invalidateTags(['Notices'])));

  // Whatever was sent while the socket was down is on the server's list.
  useSocketFrame('ready', () =>
    dispatch(api.util.invalidateTags(['Notices', 'Requirements', 'Incoming'])),
  );

  return null;
}
