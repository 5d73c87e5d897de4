import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRequirementQuery } from '@/api/endpoints/finder';
import { QueryView, Screen } from '@/components/ui';
import { requirementFromSearch } from '@/domain/finder/fromSearch';
import { criteriaOf } from '@/domain/search/criteria';
import type { Filters } from '@/domain/search/filters';
import { filtersFromParams } from '@/domain/search/params';
import { useFilterLabels } from '@/hooks/useFilterLabels';
import { dotted } from '@/hooks/useStoneText';

import { RequirementForm } from './RequirementForm';

function FromSearch({ filters }: { filters: Filters }) {
  const { t } = useTranslation();
  const labels = useFilterLabels();
  const { fields, leftOver } = requirementFromSearch(filters);
  const notes = dotted(...leftOver.map(labels.criterion));
  const intro = t(notes ? 'finder.form.fromSearchWithNotes' : 'finder.form.fromSearch');
  return (
    <RequirementForm
      given={{ ...fields, notes }}
      searchedSpecies={filters.species}
      intro={criteriaOf(filters).length > 0 ? intro : null}
    />
  );
}

function FromEarlier({ id }: { id: string }) {
  const { t } = useTranslation();
  const earlier = useRequirementQuery(id);
  if (earlier.currentData)
    return <RequirementForm given={earlier.currentData} intro={t('finder.form.fromEarlier')} />;
  return (
    <Screen title={t('finder.form.title')} back="/finder">
      <QueryView query={earlier}>{() => null}</QueryView>
    </Screen>
  );
}

/** Starts from Discover's filters in the address, or with `again`, from an earlier requirement. */
export function NewRequirementScreen() {
  const { again, ...params } = useLocalSearchParams<{ again?: string }>();
  return again ? <FromEarlier id={again} /> : <FromSearch filters={filtersFromParams(params)} />;
}
