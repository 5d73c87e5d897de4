import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, FormCard, OptionSheet, Row, Text, type IconName } from '@/components/ui';
import { SPECIES, type Species } from '@/domain/vocabulary';
import { useVocabulary, type Option } from '@/hooks/useVocabulary';

import type { Bound } from './ProfileFields';

interface ChoicesCardProps<Value extends string> extends Bound<Value[]> {
  name: 'specialties' | 'markets';
  icon: IconName;
  options: Option<Value>[];
}

function ChoicesCard<Value extends string>({
  name,
  icon,
  options,
  value: chosen,
  onChange,
}: ChoicesCardProps<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t(`joining.${name}.title`);
  return (
    <FormCard icon={icon} title={title}>
      <Text variant="small" colour="secondary">
        {t(`joining.${name}.help`)}
      </Text>
      <Row wrap>
        {options
          .filter(({ value }) => chosen.includes(value))
          .map(({ value, label }) => (
            <Chip
              key={value}
              look="tinted"
              label={label}
              trailingIcon="close"
              aria-label={t('common.remove', { name: label })}
              onPress={() => onChange(chosen.filter((one) => one !== value))}
            />
          ))}
        <Chip icon="add" label={t(`joining.${name}.add`)} onPress={() => setOpen(true)} />
      </Row>
      <OptionSheet
        multiple
        visible={open}
        selected={chosen}
        onClose={() => setOpen(false)}
        {...{ title, options, onChange }}
      />
    </FormCard>
  );
}

/** What a seller deals in, and where. */
export function TradeCards({
  specialties,
  markets,
}: {
  specialties: Bound<Species[]>;
  markets: Bound<string[]>;
}) {
  const { options, countryOptions } = useVocabulary();
  const species = options('species', SPECIES);
  return (
    <>
      <ChoicesCard name="specialties" icon="diamond-outline" options={species} {...specialties} />
      <ChoicesCard name="markets" icon="earth-outline" options={countryOptions()} {...markets} />
    </>
  );
}
