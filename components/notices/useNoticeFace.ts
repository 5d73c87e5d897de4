import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { Notice } from '@/domain/notice';
import { useRequirementText } from '@/hooks/useRequirementText';
import { dotted } from '@/hooks/useStoneText';

interface NoticeFace {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  /** The screen of its subject. */
  href: Href;
}

const REVIEWED = {
  business: '/verification',
  seller: '/seller',
  change: '/account/company',
} as const;

/** How each kind of notice looks and reads, on the list and in a toast. */
export function useNoticeFace(): (notice: Notice) => NoticeFace {
  const { t } = useTranslation();
  const text = useRequirementText();

  return (notice) => {
    const name = notice.sender?.companyName ?? '';
    const { requirement } = notice;
    const wanted = requirement ? text.title(requirement) : '';
    switch (notice.kind) {
      case 'match':
        return {
          icon: notice.bySpecialty ? 'ribbon' : 'locate',
          tone: 'brand',
          title: t('notices.wanted', { wanted: requirement && text.name(requirement) }),
          detail: dotted(
            requirement && text.weight(requirement),
            t(notice.bySpecialty ? 'finder.incoming.specialty' : 'notices.match'),
            name,
          ),
          href: `/seller/incoming/${notice.requirementId}`,
        };
      case 'response':
        return {
          icon: 'pricetag',
          tone: 'orange',
          title: t(notice.revised ? 'notices.revised' : 'notices.response', { name }),
          detail: wanted,
          href: `/finder/${notice.requirementId}`,
        };
      case 'accepted':
      case 'declined':
        return {
          icon: notice.kind === 'accepted' ? 'checkmark-circle' : 'close-circle',
          tone: notice.kind === 'accepted' ? 'green' : 'neutral',
          title: t(`notices.${notice.kind}`, { name }),
          detail: wanted,
          href: `/seller/incoming/${notice.requirementId}`,
        };
      case 'review':
        return {
          icon: notice.decision === 'approved' ? 'shield-checkmark' : 'alert-circle',
          tone: notice.decision === 'approved' ? 'green' : 'danger',
          title: t(`notices.review.${notice.verification}.${notice.decision}`),
          detail: t(
            notice.decision === 'approved'
              ? `notices.review.${notice.verification}.next`
              : 'notices.review.seeWhy',
          ),
          href: REVIEWED[notice.verification],
        };
      case 'lapse':
        return {
          icon: 'card',
          tone: 'warning',
          title: t(notice.pausedListings > 0 ? 'notices.lapse.pro' : 'notices.lapse.title'),
          detail:
            notice.pausedListings > 0
              ? t('notices.lapse.paused', { count: notice.pausedListings })
              : t('notices.lapse.renew'),
          href: '/account/subscription',
        };
    }
  };
}
