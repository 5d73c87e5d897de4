import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { CONTENT_WIDTH, RADIUS, SHADOWS, SPACE, type Tone } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function ToastCard({
  text1,
  text2,
  isVisible,
  onPress,
  icon,
  tone,
}: ToastConfigParams<unknown> & { icon: IconName; tone: Tone }) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.frame}>
      {isVisible && (
        <Touchable onPress={onPress} style={styles.card}>
          <IconCircle name={icon} tone={tone} size={36} />
          <View style={styles.words}>
            <Text variant="label">{text1}</Text>
            {!!text2 && (
              <Text variant="caption" colour="secondary">
                {text2}
              </Text>
            )}
          </View>
        </Touchable>
      )}
    </View>
  );
}

const CONFIG: ToastConfig = {
  success: (toast) => <ToastCard {...toast} icon="checkmark" tone="green" />,
  error: (toast) => <ToastCard {...toast} icon="alert" tone="danger" />,
  info: (toast) => <ToastCard {...toast} icon="notifications" tone="brand" />,
};

export function Toaster() {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + SPACE.small} />;
}

const useStyles = themedStyles((colours) => ({
  frame: {
    width: '100%',
    maxWidth: CONTENT_WIDTH.narrow,
    minHeight: 60,
    paddingHorizontal: SPACE.gutter,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    padding: SPACE.between,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: RADIUS.feature,
    backgroundColor: colours.card,
    boxShadow: SHADOWS.floating,
  },
  words: { flex: 1 },
}));
