import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Field, Row, Text } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { CODE, digitsOf } from '@/domain/credentials';
import { themedStyles } from '@/hooks/useTheme';

interface CodeFieldProps {
  value: string;
  onChange(value: string): void;
  /** Called when the last digit is in. */
  onComplete(): void;
  error?: string;
  autoFocus?: boolean;
}

/** Boxes drawn under one real input, so that pasting and the phone's autofill both work. */
export function CodeField({ value, onChange, onComplete, error, autoFocus }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const label = t('auth.code.label', { digits: CODE.digits });
  const cursor = focused ? Math.min(value.length, CODE.digits - 1) : null;

  const complete = useEffectEvent(onComplete);
  useEffect(() => {
    if (value.length === CODE.digits) complete();
  }, [value]);

  function change(typed: string) {
    const digits = digitsOf(typed);
    // Digits that follow a whole code, or a paste over part of one, begin a new code.
    const overflows = digits.length > CODE.digits && digits.startsWith(value);
    onChange(digits.slice(overflows ? value.length : 0).slice(0, CODE.digits));
  }

  return (
    <Field hideLabel label={label} error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE.digits }, (_, index) => (
            <View
              key={index}
              style={[styles.box, !!error && styles.faulty, index === cursor && styles.current]}
            >
              <Text variant="figure" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    flex: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.border,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
  faulty: { borderColor: colours.danger },
  current: { borderColor: colours.brand, boxShadow: `0 0 0 3px ${colours.brandTint}` },
  // iOS gives no touches to a view that is wholly transparent.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
