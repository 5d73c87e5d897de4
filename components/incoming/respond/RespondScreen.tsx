import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useListingQuery } from '@/api/endpoints/listings';
import { useIncomingRequirementQuery } from '@/api/endpoints/offers';
import { QueryView, RowsSkeleton, Screen } from '@/components/ui';

import { OfferForm } from './OfferForm';

/** Opens the seller's response if they have one. `listingId` names a stone to offer. */
export function RespondScreen() {
  const { t } = useTranslation();
  const { id, listingId } = useLocalSearchParams<{ id: string; listingId?: string }>();
  const requirement = useIncomingRequirementQuery(id);
  const stone = useListingQuery(listingId ?? skipToken);

  if (requirement.currentData && !stone.isLoading)
    return <OfferForm requirement={requirement.currentData} picked={stone.currentData} />;
  return (
    <Screen title={t('finder.respond.title')} back="/seller/incoming">
      <QueryView query={requirement}>{() => <RowsSkeleton />}</QueryView>
    </Screen>
  );
}
