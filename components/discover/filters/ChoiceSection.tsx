import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ShapeTiles, TILES_IN_A_ROW } from '@/components/stone/ShapeTiles';
import { OptionSheet, Row, Text, Touchable } from '@/components/ui';
import { TOUCH_TARGET } from '@/constants/theme';
import { shortList } from '@/domain/discover/choices';
import { valuesOf } from '@/domain/search/criteria';
import type { Facet } from '@/domain/search/filters';
import { useLanguage } from '@/hooks/useFormat';
import type { FacetOption } from '@/hooks/useVocabulary';

import type { FilterControl } from './control';
import { FilterSection } from './FilterSection';
import { OptionPill } from './OptionPill';
import { useFacetOptions } from './useFacetOptions';

const PILLS_AT_FIRST = 6;

/** Too long to unfold in place: these open a list that can be searched. */
const SEARCHED: Facet[] = ['species', 'origin', 'market'];

function stockedThenByName(options: FacetOption[], language: string): FacetOption[] {
  const { compare } = new Intl.Collator(language);
  return [...options].sort((a, b) => (b.count ?? 0) - (a.count ?? 0) || compare(a.label, b.label));
}

interface ChoiceSectionProps {
  facet: Facet;
  control: FilterControl;
  /** Pills to put before the list's own. */
  children?: ReactNode;
}

export function ChoiceSection({ facet, control, children }: ChoiceSectionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [showsAll, setShowsAll] = useState(false);
  const options = useFacetOptions(facet, control);
  if (options.length === 0) return null;

  const title = t(`discover.groups.${facet}`);
  const isSearched = SEARCHED.includes(facet);
  const isUnfolded = showsAll && !isSearched;
  const few = shortList(options, facet === 'shape' ? TILES_IN_A_ROW : PILLS_AT_FIRST);
  const shown = isUnfolded ? options : few;
  const more = t(isUnfolded ? 'discover.filters.showFewer' : 'discover.filters.showAll');

  const toggleChanged = (chosen: string[]) =>
    options.find(({ value, selected }) => selected !== chosen.includes(value))?.toggle();

  return (
    <FilterSection
      title={title}
      action={
        few.length < options.length && (
          <Touchable
            aria-label={t('common.labelled', { label: title, value: more })}
            onPress={() => setShowsAll(!showsAll)}
            style={styles.more}
          >
            <Text variant="small" colour="secondary">
              {more}
            </Text>
          </Touchable>
        )
      }
    >
      {facet === 'shape' ? (
        <ShapeTiles options={shown} />
      ) : (
        <Row wrap>
          {children}
          {shown.map((option) => (
            <OptionPill key={option.value} facet={facet} option={option} />
          ))}
        </Row>
      )}
      {showsAll && isSearched && (
        <OptionSheet
          visible
          multiple
          title={title}
          options={stockedThenByName(options, language)}
          selected={valuesOf(control.filters, facet)}
          onChange={toggleChanged}
          onClose={() => setShowsAll(false)}
        />
      )}
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  more: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
