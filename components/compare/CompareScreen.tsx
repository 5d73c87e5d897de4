import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Screen, SwitchRow } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';
import { useBackToDiscover } from '@/hooks/useBackToDiscover';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { themedStyles } from '@/hooks/useTheme';
import { compareCleared } from '@/store/compare';

import { CompareTable } from './CompareTable';
import { useComparison } from './useComparison';

export function CompareScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const browse = useBackToDiscover();
  const dispatch = useAppDispatch();
  const compared = useAppSelector(({ compare }) => compare.stones);
  const rows = useComparison(compared);
  const differing = rows.filter(({ differs }) => differs);
  const [differencesOnly, setDifferencesOnly] = useState(false);
  const hasDifferences = differing.length > 0;

  return (
    <Screen
      plain
      back="/discover"
      scroll={false}
      width="wide"
      title={t('stone.compare.title')}
      actions={
        compared.length > 0 && (
          <Button
            compact
            variant="plain"
            label={t('common.clear')}
            onPress={() => dispatch(compareCleared())}
            style={styles.clear}
          />
        )
      }
      subheader={
        hasDifferences && (
          <View style={styles.switch}>
            <SwitchRow
              label={t('stone.compare.differencesOnly')}
              hint={t('stone.compare.differences', { count: differing.length })}
              value={differencesOnly}
              onChange={setDifferencesOnly}
            />
          </View>
        )
      }
    >
      {compared.length > 0 ? (
        <CompareTable
          compared={compared}
          rows={differencesOnly && hasDifferences ? differing : rows}
        />
      ) : (
        <EmptyState
          icon="git-compare-outline"
          title={t('stone.compare.emptyTitle')}
          help={t('stone.compare.emptyHelp', { max: LIMITS.comparedStones })}
          action={{ label: t('stone.detail.browse'), onPress: browse }}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  clear: { marginRight: SPACE.tight },
  switch: {
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.small,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
}));
