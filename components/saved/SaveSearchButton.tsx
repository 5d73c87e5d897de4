import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSavedSearchesQuery, useSaveSearchMutation } from '@/api/endpoints/search';
import { asFailure } from '@/api/failure';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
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
  const label = t(isSaved ? 'discover.searches.saved' : 'discover.searches.save');
  return (
    <Touchable
      aria-label={label}
      disabled={isLoading}
      onPress={isSaved ? showSearches : save}
      style={styles.button}
    >
      <Row style={styles.line}>
        <Icon name={isSaved ? 'bookmark' : 'bookmark-outline'} size={18} colour="brand" />
      </Row>
      <Text variant="label" colour="brand">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Where room is short the words wrap out of sight, and the icon stands alone.
  button: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.tight,
    overflow: 'hidden',
  },
  line: { height: TOUCH_TARGET },
});
