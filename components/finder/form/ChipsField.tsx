import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Field, Row, type FieldProps } from '@/components/ui';
import type { Option } from '@/hooks/useVocabulary';

const SHOWN_AT_FIRST = 6;

interface ChipsFieldProps extends FieldProps {
  options: Option[];
  value: string[];
  onChange(value: string[]): void;
  pictureOf?(value: string, selected: boolean): ReactNode;
}

/** Any number of choices as chips. The commonest and the chosen show, and the rest on request. */
export function ChipsField({ options, value, onChange, pictureOf, ...field }: ChipsFieldProps) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  // A chip must not vanish from under the finger that has just cleared it.
  const [givenAtFirst] = useState(value);
  const fits = showsAll || options.length <= SHOWN_AT_FIRST;
  const shown = options.filter(
    (option, index) =>
      fits || index < SHOWN_AT_FIRST - 1 || [...givenAtFirst, ...value].includes(option.value),
  );

  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {shown.map(({ value: choice, label }) => {
          const selected = value.includes(choice);
          return (
            <Chip
              key={choice}
              label={label}
              selected={selected}
              leading={pictureOf?.(choice, selected)}
              onPress={() =>
                onChange(selected ? value.filter((one) => one !== choice) : [...value, choice])
              }
            />
          );
        })}
        {shown.length < options.length && (
          <Chip
            look="outlined"
            label={t('finder.form.more', { number: options.length - shown.length })}
            trailingIcon="chevron-down"
            onPress={() => setShowsAll(true)}
          />
        )}
      </Row>
    </Field>
  );
}
