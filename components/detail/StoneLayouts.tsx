import { useState, type ReactNode } from 'react';
import { Animated, Platform, useWindowDimensions, View } from 'react-native';

import { BackButton, Column, Row, Screen, Text } from '@/components/ui';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { useScreenWidth } from '@/hooks/useScreenInsets';
import { themedStyles } from '@/hooks/useTheme';

const PHOTO_ASPECT = 1.15;
const PHOTO_SHARE_OF_HEIGHT = 0.55;
const COLUMN_GAP = 2 * SPACE.gutter;

interface LayoutProps {
  title: string;
  gallery(frame: { width: number; height: number; inset?: boolean }): ReactNode;
  facts: ReactNode;
  certificate: ReactNode;
  related: ReactNode;
  actions: ReactNode;
  footer: ReactNode;
}

/** The photo runs to the edges under floating buttons, which gain a title bar as it scrolls away. */
export function OneColumn({ title, gallery, actions, footer, ...parts }: LayoutProps) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const width = useScreenWidth();
  const height = Math.round(Math.min(width / PHOTO_ASPECT, window.height * PHOTO_SHARE_OF_HEIGHT));
  const [scrolled] = useState(() => new Animated.Value(0));
  const opacity = scrolled.interpolate({
    inputRange: [height / 2, height - 60],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <Screen plain scroll={false} header={null} width="full" {...{ title, footer }}>
      <Row style={styles.bar}>
        <Animated.View style={[styles.barGround, { opacity }]} />
        <BackButton raised fallback="/discover" />
        <Animated.View aria-hidden style={[styles.barTitle, { opacity }]}>
          <Text variant="row" numberOfLines={1}>
            {title}
          </Text>
        </Animated.View>
        {actions}
      </Row>
      <Animated.ScrollView
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrolled } } }], {
          useNativeDriver: Platform.OS !== 'web',
        })}
      >
        {gallery({ width, height })}
        <Column style={styles.content}>
          {parts.facts}
          {parts.certificate}
          {parts.related}
        </Column>
      </Animated.ScrollView>
    </Screen>
  );
}

export function TwoColumns({ gallery, facts, certificate, related, ...screen }: LayoutProps) {
  const styles = useStyles();
  const page = useScreenWidth(CONTENT_WIDTH.wide);
  const width = Math.floor((page - 2 * SPACE.gutter - COLUMN_GAP) / 2);
  return (
    <Screen
      plain
      width="wide"
      title={screen.title}
      footer={screen.footer}
      header={
        <Row style={styles.wideBar}>
          <BackButton raised fallback="/discover" />
          <View style={styles.fill} />
          {screen.actions}
        </Row>
      }
    >
      <Row gap={COLUMN_GAP} align="flex-start">
        <Column style={{ width }}>
          {gallery({ width, height: width, inset: true })}
          {certificate}
        </Column>
        <Column style={styles.fill}>{facts}</Column>
      </Row>
      {related}
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 10,
    pointerEvents: 'box-none',
  },
  barGround: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
    backgroundColor: colours.plain,
  },
  barTitle: { flex: 1, marginLeft: SPACE.tight },
  wideBar: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.between },
  content: { padding: SPACE.gutter, paddingTop: 10, paddingBottom: SPACE.section },
  fill: { flex: 1 },
}));
