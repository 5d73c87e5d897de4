import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string | null;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const note = error ?? hint;
  return (
    <Column gap={6} style={style}>
      {!hideLabel && (
        <Row spread wrap>
          <Text variant="label">{label}</Text>
          {optional && (
            <Text variant="caption" colour="secondary">
              {t('common.optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {!!note && (
        <Text
          variant="caption"
          role={error ? 'alert' : undefined}
          weight={error ? 'medium' : undefined}
          colour={error ? 'danger' : 'secondary'}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

interface FieldBoxProps {
  focused?: boolean;
  error?: string;
  large?: boolean;
}

export function FieldBox({
  focused,
  error,
  large,
  children,
}: FieldBoxProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        large && styles.large,
        !!error && styles.faulty,
        focused && styles.focused,
      ]}
    >
      {children}
    </View>
  );
}

/** The closed face of a control that opens a list. */
export function ChoiceBox({
  shown,
  placeholder,
  ...box
}: FieldBoxProps & { shown?: string; placeholder: string }) {
  const styles = useStyles();
  return (
    <FieldBox {...box}>
      <Text
        aria-hidden
        colour={shown ? 'text' : 'placeholder'}
        numberOfLines={2}
        style={styles.choice}
      >
        {shown || placeholder}
      </Text>
      <Icon name="chevron-down" size={18} colour="secondary" />
    </FieldBox>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.between,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADIUS.input,
    backgroundColor: colours.card,
  },
  large: { minHeight: 54, paddingHorizontal: 14, borderWidth: 2, borderRadius: RADIUS.card },
  focused: { borderColor: colours.brand, boxShadow: `0 0 0 3px ${colours.brandTint}` },
  faulty: { borderColor: colours.danger },
  choice: { flex: 1, fontSize: 16, lineHeight: 20, paddingVertical: 3 },
}));
