import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShapeTiles, TILES_IN_A_ROW } from '@/components/stone/ShapeTiles';
import { Button, Chip, Field, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useIsCramped } from '@/hooks/useTheme';
import type { FacetOption, Option } from '@/hooks/useVocabulary';

const CHIPS_AT_FIRST = 6;

interface ChoicesProps {
  label: string;
  error?: string;
  options: Option[];
  value: string[];
  onChange(value: string[]): void;
}

interface ShortListProps extends ChoicesProps {
  atFirst: number;
  children(shown: FacetOption[]): ReactNode;
}

/** Any number of choices. The commonest and the chosen show, and the rest on request. */
function ShortList({ label, error, options, value, onChange, atFirst, children }: ShortListProps) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  // A choice must not vanish from under the finger that has just cleared it.
  const [given] = useState(value);
  const shown = options
    .filter(
      (option, index) => showsAll || index < atFirst || [...given, ...value].includes(option.value),
    )
    .map((option) => {
      const selected = value.includes(option.value);
      const others = value.filter((one) => one !== option.value);
      return {
        ...option,
        selected,
        toggle: () => onChange(selected ? others : [...others, option.value]),
      };
    });

  return (
    <Field hideLabel label={label} error={error}>
      <View role="group" aria-label={label} style={styles.group}>
        <Row spread>
          <Text variant="label">
            {label}
            {value.length === 0 && (
              <Text variant="small" colour="secondary">{`  ${t('common.any')}`}</Text>
            )}
          </Text>
          {shown.length < options.length && (
            <Button
              compact
              variant="plain"
              label={t('finder.form.more', { number: options.length - shown.length })}
              onPress={() => setShowsAll(true)}
              style={styles.more}
            />
          )}
        </Row>
        {children(shown)}
      </View>
    </Field>
  );
}

export function ChipsField({
  pictureOf,
  ...choices
}: ChoicesProps & { pictureOf?(value: string): ReactNode }) {
  return (
    <ShortList atFirst={CHIPS_AT_FIRST} {...choices}>
      {(shown) => (
        <Row wrap>
          {shown.map(({ value, label, selected, toggle }) => (
            <Chip
              key={value}
              leading={pictureOf?.(value)}
              onPress={toggle}
              {...{ label, selected }}
            />
          ))}
        </Row>
      )}
    </ShortList>
  );
}

export function ShapesField(choices: ChoicesProps) {
  if (useIsCramped()) return <ChipsField {...choices} />;
  return (
    <ShortList atFirst={TILES_IN_A_ROW} {...choices}>
      {(shown) => <ShapeTiles options={shown} />}
    </ShortList>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2 },
  more: { marginVertical: -SPACE.small },
});
