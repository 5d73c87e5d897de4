import { skipToken } from '@reduxjs/toolkit/query/react';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useListingToEditQuery } from '@/api/endpoints/listings';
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
  const source = query.currentData;
  const title = t(isNew ? 'stock.add.one' : 'stock.editor.title');

  if (!sourceId)
    return <ListingEditor title={title} start={{ ...BLANK_LISTING, market: profile.country }} />;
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
