import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { RADIUS, SHADOWS, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface RemoveButtonProps {
  name: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A small cross for a picture's corner, inside a full-size target. */
export function RemoveButton({ name, onPress, style }: RemoveButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('common.remove', { name })}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={styles.disc}>
        <Icon name="close" size={16} />
      </View>
    </Touchable>
  );
}

const DISC = 24;

const useStyles = themedStyles((colours) => ({
  target: { position: 'absolute', top: -4, right: -4, padding: (TOUCH_TARGET - DISC) / 2 },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.card,
    boxShadow: SHADOWS.card,
  },
}));
