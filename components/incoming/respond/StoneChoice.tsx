import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMatchingStonesInfiniteQuery } from '@/api/endpoints/finder';
import { useStockInfiniteQuery } from '@/api/endpoints/listings';
import { StoneRow } from '@/components/stone/StoneRow';
import {
  Button,
  Column,
  EmptyState,
  FormCard,
  Icon,
  PagedList,
  Sheet,
  Text,
  TextField,
  Touchable,
} from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';
import type { Listing } from '@/domain/listing';
import { useDebounced } from '@/hooks/useDebounced';
import { themedStyles } from '@/hooks/useTheme';

const SUGGESTED = 3;

function Choice({
  chosen,
  onPress,
  children,
}: {
  chosen: boolean;
  onPress(): void;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.choice, chosen && styles.chosen]}
    >
      <View style={styles.fill}>{children}</View>
      <Icon
        name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        colour={chosen ? 'brand' : 'placeholder'}
      />
    </Touchable>
  );
}

function StockSearch({ onPick }: { onPick(stone: Listing): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const query = useStockInfiniteQuery({ status: 'active', q: useDebounced(typed.trim()) });
  return (
    <>
      <TextField
        hideLabel
        label={t('common.search')}
        icon="search"
        autoCorrect={false}
        maxLength={LIMITS.searchLength}
        value={typed}
        onChange={setTyped}
        style={styles.search}
      />
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <Touchable onPress={() => onPick(item)} style={styles.choice}>
            <View style={styles.fill}>
              <StoneRow stone={item} />
            </View>
          </Touchable>
        )}
        empty={
          <EmptyState
            icon="diamond-outline"
            title={t('finder.respond.noStock')}
            help={t('finder.respond.noStockHelp')}
          />
        }
      />
    </>
  );
}

interface StoneChoiceProps {
  requirementId: string;
  /** Null is a stone that is not listed. */
  value: Listing | null;
  onChange(stone: Listing | null): void;
}

/** A few matching stones, any other from the seller's stock, or none. */
export function StoneChoice({ requirementId, value, onChange }: StoneChoiceProps) {
  const { t } = useTranslation();
  const [searching, setSearching] = useState(false);
  const [added, setAdded] = useState(value);
  const { currentData } = useMatchingStonesInfiniteQuery(requirementId);
  const matches = currentData?.pages[0]?.items.slice(0, SUGGESTED) ?? [];
  const stones =
    added && !matches.some(({ id }) => id === added.id) ? [added, ...matches] : matches;

  function pick(stone: Listing) {
    setAdded(stone);
    setSearching(false);
    onChange(stone);
  }

  return (
    <FormCard icon="diamond" title={t('finder.stone')}>
      <Column gap={SPACE.small} role="radiogroup" aria-label={t('finder.stone')}>
        {stones.map((stone) => (
          <Choice key={stone.id} chosen={stone.id === value?.id} onPress={() => onChange(stone)}>
            <StoneRow stone={stone} />
          </Choice>
        ))}
        <Choice chosen={!value} onPress={() => onChange(null)}>
          <Text variant="label">{t('finder.respond.unlisted')}</Text>
          <Text variant="caption" colour="secondary">
            {t('finder.respond.unlistedHelp')}
          </Text>
        </Choice>
      </Column>
      <Button
        compact
        variant="tinted"
        icon="search"
        label={t('finder.respond.allStock')}
        onPress={() => setSearching(true)}
      />
      <Sheet
        tall
        visible={searching}
        title={t('finder.respond.allStock')}
        scroll={false}
        onClose={() => setSearching(false)}
      >
        <StockSearch onPick={pick} />
      </Sheet>
    </FormCard>
  );
}

const useStyles = themedStyles((colours) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    padding: SPACE.between,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: colours.brand, backgroundColor: colours.brandTint },
  fill: { flex: 1 },
  search: { marginHorizontal: SPACE.gutter, marginTop: SPACE.between },
}));
