import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSavedSearchesQuery, useSaveSearchMutation } from '@/api/endpoints/search';
import { asFailure } from '@/api/failure';
import { Button } from '@/components/ui';
import type { Filters, Sort } from '@/domain/search/filters';
import { filtersKey } from '@/domain/search/params';
import { SEARCH_NAME_LENGTH } from '@/domain/search/savedSearch';
import { useFilterLabels } from '@/hooks/useFilterLabels';
import { toast } from '@/utils/toast';

const showSearches = () => router.push('/shortlist?tab=searches');

/** Saves a search in one tap, named after its filters. With no filters there is nothing to save. */
export function SaveSearchButton({ filters, sort }: { filters: Filters; sort: Sort }) {
  const { t } = useTranslation();
  const labels = useFilterLabels();
  const key = filtersKey(filters);
  const { data: searches } = useSavedSearchesQuery(undefined, {
    skip: !key,
    refetchOnMountOrArgChange: false,
  });
  const [saveSearch, { isLoading }] = useSaveSearchMutation();
  if (!key) return null;

  async function save() {
    const name = labels.summary(filters).slice(0, SEARCH_NAME_LENGTH);
    const { error } = await saveSearch({ name, filters, sort });
    if (error) toast(asFailure(error).message, 'error');
    else toast(t('discover.searches.savedNotice'), 'success', showSearches);
  }

  const isSaved = searches?.some((search) => filtersKey(search.filters) === key);
  return (
    <Button
      compact
      variant="plain"
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'discover.searches.saved' : 'discover.searches.save')}
      busy={isLoading}
      onPress={isSaved ? showSearches : save}
    />
  );
}
