import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, RemoteImage } from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface StonePhotoProps {
  fileUrl: string | null | undefined;
  /** Makes it a rounded square of this side. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A stone's cover picture, or an outline where it has none. */
export function StonePhoto({ fileUrl, size, style }: StonePhotoProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        !!size && { width: size, height: size, borderRadius: RADIUS.input },
        style,
      ]}
    >
      {fileUrl ? (
        <RemoteImage fileUrl={fileUrl} size="card" style={styles.photo} />
      ) : (
        <Icon name="diamond-outline" size={(size ?? 96) / 2} colour="faint" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.inset,
  },
  photo: { position: 'absolute', width: '100%', height: '100%' },
}));
