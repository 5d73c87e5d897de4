import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { criteriaOf } from '@/domain/search/criteria';
import { varietiesOf } from '@/domain/vocabulary';
import { dotted } from '@/hooks/useStoneText';
import { themedStyles, useIsWide } from '@/hooks/useTheme';

import { ChipScroller } from './ChipScroller';
import { CriterionChips } from './CriterionChips';
import { ClearAllButton } from './filters/ClearAllButton';
import type { FilterControl } from './filters/control';
import { CaratPills, FacetPills } from './QuickPills';

// prettier-ignore
const QUICK_GROUPS = [
  'shape', 'carat', 'variety', 'colour', 'treatment', 'origin', 'certLab', 'clarity', 'market',
] as const;

interface ChipBarProps {
  control: FilterControl;
  isTyping: boolean;
  onOpenFilters(): void;
}

/** What is asked for, and on a phone the chips that open a row of options. */
export function ChipBar({ control, isTyping, onOpenFilters }: ChipBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opened, setOpened] = useState<(typeof QUICK_GROUPS)[number]>();
  const { species = [] } = control.filters;
  const criteria = criteriaOf(control.filters);

  // Every chip stays in view while typing, so that the buyer sees how each word was read.
  if (useIsWide() || isTyping)
    return (
      <ChipScroller wrap>
        <CriterionChips criteria={criteria} control={control} />
      </ChipScroller>
    );

  const besidesMenu = criteria.filter(
    (one) =>
      !(species.length === 1 && one.kind === 'choice' && one.list === 'species' && !one.excluded),
  );
  const groups = QUICK_GROUPS.filter(
    (group) => group !== 'variety' || varietiesOf(species).length > 0,
  );
  const open = groups.find((group) => group === opened);

  return (
    <>
      <ChipScroller>
        <Chip
          look="solid"
          icon="options-outline"
          label={dotted(
            t('discover.filters.title'),
            criteria.length > 0 && String(criteria.length),
          )}
          onPress={onOpenFilters}
        />
        <CriterionChips criteria={besidesMenu} control={control} />
        {groups.map((group) => (
          <Chip
            key={group}
            look={group === open ? 'tinted' : 'outlined'}
            label={t(`discover.groups.${group}`)}
            trailingIcon={group === open ? 'chevron-up' : 'chevron-down'}
            aria-expanded={group === open}
            onPress={() => setOpened(group === open ? undefined : group)}
          />
        ))}
        <ClearAllButton {...control} />
      </ChipScroller>
      {open && (
        <View
          key={open}
          role="group"
          aria-label={t(`discover.groups.${open}`)}
          style={styles.options}
        >
          <ChipScroller>
            {open === 'carat' ? (
              <CaratPills control={control} />
            ) : (
              <FacetPills facet={open} control={control} />
            )}
          </ChipScroller>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  options: {
    marginTop: SPACE.tight,
    paddingVertical: SPACE.tight,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.border,
  },
}));
