import { skipToken } from '@reduxjs/toolkit/query/react';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLatestListingQuery, useListingToEditQuery } from '@/api/endpoints/listings';
import { QueryView, Screen } from '@/components/ui';
import { BLANK_LISTING, fieldsOf } from '@/domain/listing';
import { useProfile } from '@/hooks/useMe';

import { templateOf } from './editorValues';
import { ListingEditor } from './ListingEditor';

/** Edits `id`, or starts a listing when that is "new", after the stone `like` if one is named. */
export function EditorScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const params = useLocalSearchParams<{ id: string; like?: string }>();
  // The address changes when a new listing is first saved, which must not restart the form.
  const [{ id, like, openedAt }] = useState(() => ({ ...params, openedAt: Date.now() }));
  const isNew = id === 'new';
  const sourceId = isNew ? like : id;
  const query = useListingToEditQuery(sourceId ? { id: sourceId, openedAt } : skipToken, {
    refetchOnReconnect: false,
  });
  // A seller's next stone is likely to be priced and kept as their last one was.
  const latest = useLatestListingQuery(sourceId ? skipToken : openedAt, {
    refetchOnReconnect: false,
  });
  const source = query.currentData;
  const title = t(isNew ? 'stock.add.one' : 'stock.editor.title');

  if (!sourceId && !latest.isLoading) {
    const { currency, market } = latest.data?.items[0] ?? BLANK_LISTING;
    const start = { ...BLANK_LISTING, currency, market: market ?? profile.country };
    return <ListingEditor title={title} start={start} />;
  }
  if (!source) {
    return (
      <Screen title={title} back="/seller/stock">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (isNew) return <ListingEditor title={title} start={templateOf(source)} />;
  if (source.sellerId !== profile.id) return <Redirect href={`/stone/${id}`} />;
  return <ListingEditor title={title} start={fieldsOf(source)} listing={source} />;
}
