import { View } from 'react-native';

import { WantedGem } from '@/components/finder/WantedGem';
import { Icon, type IconName } from '@/components/ui';
import { RADIUS, TONES, type Tone } from '@/constants/theme';
import type { Notice } from '@/domain/notice';
import { themedStyles, useColours } from '@/hooks/useTheme';

const SIZE = 48;

interface NoticePictureProps {
  notice: Notice;
  icon: IconName;
  tone: Tone;
}

/** The wanted stone with the kind of news in its corner, or that mark alone in Brifka's own. */
export function NoticePicture({ notice: { requirement }, icon, tone }: NoticePictureProps) {
  const styles = useStyles();
  const fill = { backgroundColor: useColours()[TONES[tone].fill] };
  return (
    <View>
      {requirement && <WantedGem size={SIZE} wanted={requirement} />}
      <View style={[styles.mark, requirement ? styles.corner : styles.alone, fill]}>
        <Icon name={icon} size={requirement ? 11 : SIZE / 2} colour="onFill" />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  mark: { alignItems: 'center', justifyContent: 'center' },
  alone: { width: SIZE, height: SIZE, borderRadius: RADIUS.card },
  corner: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colours.card,
    borderRadius: RADIUS.round,
  },
}));
