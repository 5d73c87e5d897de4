import { View } from 'react-native';

import { StonePhoto } from '@/components/stone/StonePhoto';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

/** A few stones' covers, overlapping. */
export function PhotoStack({ photos }: { photos: string[] }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stack}>
      {photos.map((fileUrl, index) => (
        <StonePhoto key={index} fileUrl={fileUrl} size={32} style={styles.photo} />
      ))}
    </View>
  );
}

const OVERLAP = 8;

const useStyles = themedStyles((colours) => ({
  stack: { flexDirection: 'row', paddingRight: OVERLAP },
  photo: {
    marginRight: -OVERLAP,
    borderRadius: RADIUS.round,
    boxShadow: `0 0 0 2px ${colours.card}`,
  },
}));
