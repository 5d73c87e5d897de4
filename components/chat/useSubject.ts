import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Thread } from '@/domain/chat';
import { useRequirementText } from '@/hooks/useRequirementText';
import { dotted, useStoneText } from '@/hooks/useStoneText';

interface Subject {
  title: string;
  /** The stone's price, or the requirement's budget. */
  sum?: string | null;
  note?: string | null;
  href?: Href;
}

/** The stone or requirement that a thread is about, in words. */
export function useSubject({ listing, requirement, side }: Thread): Subject {
  const { t } = useTranslation();
  const stone = useStoneText();
  const wanted = useRequirementText();

  if (requirement) {
    return {
      title: wanted.title(requirement),
      sum: wanted.budget(requirement),
      note: requirement.status === 'open' ? null : t(`finder.status.${requirement.status}`),
      href: side === 'buyer' ? `/finder/${requirement.id}` : `/seller/incoming/${requirement.id}`,
    };
  }
  if (!listing) return { title: t('common.gone') };
  const title = dotted(
    stone.title(listing),
    listing.labGrown && t('common.labGrown'),
    listing.stockNumber,
  );
  if (listing.status !== 'active') {
    return {
      title,
      note: t('common.gone'),
      href: side === 'seller' ? `/stone/${listing.id}` : undefined,
    };
  }
  return {
    title,
    sum: stone.price(listing),
    note: dotted(stone.perCarat(listing), stone.provenance(listing)),
    href: `/stone/${listing.id}`,
  };
}
