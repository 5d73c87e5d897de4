import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused, type Href } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';

import { GRADIENTS, RADIUS, SPACE } from '@/constants/theme';
import { useIsSignedIn } from '@/hooks/useMe';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { themedStyles, useIsWide } from '@/hooks/useTheme';

import { BackButton } from './BackButton';
import { Icon, type IconName } from './Icon';
import { centred } from './Layout';
import { OfflineMark } from './OfflineMark';
import { Text } from './Text';

interface HeroScreenProps {
  icon: IconName;
  title: string;
  subtitle: string;
  children: ReactNode;
  back?: Href;
  /** A lower gradient, for screens with much below it. */
  compact?: boolean;
  /** More inside the gradient, under the subtitle. */
  heroContent?: ReactNode;
}

/** The frame of sign-in, onboarding and the paywall. In a wide window the gradient stands beside it. */
export function HeroScreen({
  icon,
  title,
  subtitle,
  children,
  back,
  compact,
  heroContent,
}: HeroScreenProps) {
  const styles = useStyles();
  const { top, bottom } = useScreenInsets();
  const isFocused = useIsFocused();
  const isSignedIn = useIsSignedIn();
  const isWide = useIsWide();
  const isLow = compact && !isWide;
  usePageTitle(title);

  const hero = (
    <LinearGradient
      colors={GRADIENTS.hero}
      start={[0, 0]}
      end={[1, 1]}
      style={[isWide ? styles.panel : styles.hero, { paddingTop: top }]}
    >
      <View style={[styles.heroWords, isLow && styles.compact, centred('narrow')]}>
        <Icon name={icon} size={isLow ? 40 : 60} colour="onFill" />
        <Text variant={isLow ? 'figure' : 'hero'} role="heading" colour="onFill" align="center">
          {title}
        </Text>
        <Text weight="medium" colour="onFill" align="center">
          {subtitle}
        </Text>
        {heroContent}
      </View>
      {!!back && (
        <View style={[styles.back, { top: top + SPACE.small }]}>
          <BackButton fallback={back} colour="onFill" />
        </View>
      )}
    </LinearGradient>
  );

  return (
    <View style={styles.page}>
      {isFocused && !isWide && <StatusBar style="light" />}
      {isWide && hero}
      <KeyboardAwareScrollView
        enableOnAndroid
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[isWide && styles.middle, { paddingBottom: bottom }]}
      >
        {!isWide && hero}
        <View style={[styles.content, centred('narrow')]}>
          {isSignedIn && <OfflineMark rounded />}
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colours.page },
  fill: { flex: 1 },
  middle: { flexGrow: 1, justifyContent: 'center' },
  panel: {
    width: '42%',
    justifyContent: 'center',
    margin: SPACE.gutter,
    borderRadius: RADIUS.hero,
  },
  hero: { borderBottomLeftRadius: RADIUS.hero, borderBottomRightRadius: RADIUS.hero },
  heroWords: {
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.section,
    paddingTop: 48,
    paddingBottom: 40,
  },
  compact: { paddingTop: SPACE.section, paddingBottom: SPACE.section },
  back: { position: 'absolute', left: SPACE.small },
  content: { gap: SPACE.gutter, padding: SPACE.section },
}));
