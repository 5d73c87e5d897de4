import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';

import { FONTS, SPACE } from '@/constants/theme';
import { themedStyles, useColours } from '@/hooks/useTheme';

import { Field, FieldBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'style'> {
  value: string;
  onChange(value: string): void;
  icon?: IconName;
  /** A unit after the text, such as "ct". */
  suffix?: string;
  /** The 54-high field of the sign-in screens. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  style,
  onChange,
  onFocus,
  onBlur,
  icon,
  suffix,
  large,
  secureTextEntry,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <Field {...{ label, hideLabel, optional, hint, error, style }}>
      <FieldBox {...{ focused, error, large }}>
        {icon && <Icon name={icon} colour="violet" />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colours.placeholder}
          secureTextEntry={secureTextEntry && !revealed}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {!!suffix && (
          <Text variant="small" colour="secondary">
            {suffix}
          </Text>
        )}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            size={20}
            colour="secondary"
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  // The box around it shows the focus. Below 16, Safari zooms the page to the field.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACE.between,
    ...FONTS.regular,
    fontSize: 16,
    color: colours.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  reveal: { marginRight: -SPACE.between },
}));
