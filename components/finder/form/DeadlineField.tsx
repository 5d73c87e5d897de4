import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeavyParts } from '@/components/deferred/useHeavyParts';
import { Chip, ChoiceBox, Field, Row, Sheet, Touchable } from '@/components/ui';
import { daysAfter, latestDeadline } from '@/domain/finder/deadline';
import type { PlainDate } from '@/domain/wire';
import { useFormat } from '@/hooks/useFormat';

import { today } from './values';

const SHORTCUT_DAYS = [7, 14, 30];

interface DeadlineFieldProps {
  value: PlainDate;
  error?: string;
  onChange(day: PlainDate): void;
}

export function DeadlineField({ value, error, onChange }: DeadlineFieldProps) {
  const { t } = useTranslation();
  const parts = useHeavyParts();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const label = t('finder.deadline');
  const shown = format.date(value);

  function choose(day: PlainDate) {
    onChange(day);
    setOpen(false);
  }

  return (
    <Field label={label} error={error} hint={t('finder.form.deadlineHint')}>
      <Touchable
        aria-label={t('common.labelled', { label, value: shown })}
        onPress={() => setOpen(true)}
      >
        <ChoiceBox shown={shown} placeholder={label} error={error} focused={open} />
      </Touchable>
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <Row wrap>
          {SHORTCUT_DAYS.map((days) => {
            const day = daysAfter(today(), days);
            return (
              <Chip
                key={days}
                look={day === value ? 'tinted' : 'inset'}
                label={t('finder.form.inDays', { days })}
                onPress={() => choose(day)}
              />
            );
          })}
        </Row>
        {parts && (
          <parts.DayPicker
            value={value}
            first={today()}
            last={latestDeadline(today())}
            onChange={choose}
          />
        )}
      </Sheet>
    </Field>
  );
}
