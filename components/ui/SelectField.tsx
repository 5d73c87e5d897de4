import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { themedStyles } from '@/hooks/useTheme';
import type { Option } from '@/hooks/useVocabulary';

import { Button } from './Button';
import { ChoiceBox, Field, type FieldProps } from './Field';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
  placeholder?: string;
}

/** One choice from a short list, through the platform's own picker. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const blank = placeholder ?? t('common.choose');
  const shown = options.find((option) => option.value === value)?.label;
  const isWheel = Platform.OS === 'ios';

  const face = <ChoiceBox shown={shown} placeholder={blank} error={field.error} focused={open} />;
  const picker = (
    <Picker<Value | ''>
      aria-label={field.label}
      selectedValue={value ?? ''}
      onValueChange={(chosen) => onChange(chosen || null)}
      onFocus={() => setOpen(true)}
      onBlur={close}
      style={!isWheel && styles.overFace}
      itemStyle={styles.wheelItem}
    >
      {[{ value: '', label: blank }, ...options].map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  // iOS draws a wheel, which needs a sheet. Elsewhere the picker lies unseen over our own face.
  return (
    <Field {...field}>
      {isWheel ? (
        <>
          <Touchable
            aria-label={field.label}
            aria-valuetext={shown ?? blank}
            onPress={() => setOpen(true)}
          >
            {face}
          </Touchable>
          <Sheet
            visible={open}
            title={field.label}
            onClose={close}
            footer={<Button label={t('common.done')} onPress={close} />}
          >
            {picker}
          </Sheet>
        </>
      ) : (
        <View>
          {face}
          {picker}
        </View>
      )}
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  overFace: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
    fontSize: 16,
    color: colours.text,
    backgroundColor: colours.card,
    cursor: 'pointer',
  },
  wheelItem: { color: colours.text },
}));
