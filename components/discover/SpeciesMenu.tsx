import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, OptionSheet, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { fitToSpecies } from '@/domain/discover/choices';
import { withoutGroup } from '@/domain/search/criteria';
import { isOneOf } from '@/domain/text';
import { SPECIES } from '@/domain/vocabulary';
import { themedStyles } from '@/hooks/useTheme';

import type { FilterControl } from './filters/control';
import { useFacetOptions } from './filters/useFacetOptions';

const ALL = 'all';

export function SpeciesMenu({ control }: { control: FilterControl }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { filters, onChange } = control;
  const options = useFacetOptions('species', control);
  const chosen = options.filter(({ selected }) => selected);
  const [title, all] = [t('discover.groups.species'), t('discover.box.allSpecies')];
  const shown =
    chosen.length > 1
      ? t('discover.box.speciesCount', { total: chosen.length })
      : (chosen[0]?.label ?? all);

  function choose(values: string[]) {
    const species = values.filter((value) => isOneOf(SPECIES, value));
    onChange(fitToSpecies({ ...withoutGroup(filters, 'species'), species }));
  }

  return (
    <>
      <Touchable
        aria-label={t('common.labelled', { label: title, value: shown })}
        onPress={() => setOpen(true)}
        style={styles.menu}
      >
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={15} />
        <View style={styles.rule} />
      </Touchable>
      <OptionSheet
        visible={open}
        title={title}
        options={[{ value: ALL, label: all }, ...options]}
        selected={filters.species ?? [ALL]}
        onChange={choose}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  menu: {
    maxWidth: '42%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingLeft: 14,
  },
  name: { flexShrink: 1 },
  rule: { width: 1, height: 20, marginLeft: SPACE.tight, backgroundColor: colours.border },
}));
