import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Text } from './Text';

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const styles = useStyles();
  // Particles such as "du" and "of" give no initial.
  const words = name.split(/[\s&]+(?:[a-z]{1,3}\s+)*/).filter(Boolean);
  const initials = words.slice(0, 2).map((word) => [...word][0]);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        variant={size > 48 ? 'title' : 'label'}
        weight="bold"
        colour="brand"
        allowFontScaling={false}
      >
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colours.brandTint,
  },
}));
