import { useState } from 'react';
import { TextInput } from 'react-native';

import { Field, FieldBox, Text } from '@/components/ui';
import { FONTS } from '@/constants/theme';
import type { Problem } from '@/domain/validation';
import { useDebounced } from '@/hooks/useDebounced';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles, useColours } from '@/hooks/useTheme';
import { wordProblem } from '@/utils/i18n';

import { PATIENCE_MS } from './control';

interface FigureFieldProps {
  /** For screen readers. The box itself shows `prefix`. */
  label: string;
  prefix: string;
  unit?: string;
  /** NaN while the text cannot be read. */
  value: number | undefined;
  problem: Problem | undefined;
  onChange(value: number | undefined): void;
}

export function FigureField({ label, prefix, unit, value, problem, onChange }: FigureFieldProps) {
  const styles = useStyles();
  const { placeholder } = useColours();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const [focused, setFocused] = useState(false);
  const read = (text: string) => format.fromField(text) ?? undefined;
  const shown = Object.is(read(typed), value) ? typed : format.toField(value);
  const error = useDebounced(!!problem, PATIENCE_MS) && problem ? wordProblem(problem) : undefined;

  return (
    <Field hideLabel label={label} error={error} style={styles.field}>
      <FieldBox focused={focused} error={error}>
        <Text aria-hidden variant="small" colour="secondary">
          {prefix}
        </Text>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          inputMode="decimal"
          maxLength={20}
          autoComplete="off"
          placeholder="–"
          placeholderTextColor={placeholder}
          value={shown}
          onChangeText={(text) => {
            setTyped(text);
            onChange(read(text));
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, shown !== '' && styles.filled]}
        />
        {!!unit && shown !== '' && (
          <Text variant="caption" colour="secondary" style={styles.unit}>
            {unit}
          </Text>
        )}
      </FieldBox>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  field: { flex: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    textAlign: 'right',
    ...FONTS.regular,
    fontSize: 16,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  filled: FONTS.semibold,
  unit: { marginLeft: -4 },
}));
