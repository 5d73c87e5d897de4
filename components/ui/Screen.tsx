import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';

import { SPACE, type ContentWidth } from '@/constants/theme';
import { usePageTitle } from '@/hooks/usePageTitle';
import { useScreenInsets } from '@/hooks/useScreenInsets';
import { themedStyles, useIsWide } from '@/hooks/useTheme';

import { BackButton } from './BackButton';
import { centred } from './Layout';
import { OfflineMark } from './OfflineMark';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  children: ReactNode;
  /** Shows a back arrow, and names where it leads when there is no history. */
  back?: Href;
  actions?: ReactNode;
  /** In place of the usual title row. Null leaves it out. */
  header?: ReactNode;
  /** Pinned under the title, such as tabs. */
  subheader?: ReactNode;
  /** Pinned at the bottom, such as the main button. */
  footer?: ReactNode;
  /** Turn off when the content is a list that scrolls by itself. */
  scroll?: boolean;
  width?: ContentWidth;
  /** A white page, for screens of photographs. */
  plain?: boolean;
}

export function Screen({
  title,
  children,
  back,
  actions,
  header,
  subheader,
  footer,
  scroll = true,
  width = 'form',
  plain,
}: ScreenProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useScreenInsets();
  // In a tall, wide window the bottom edge is too far from a short form.
  const footerFollows = useIsWide() && scroll && !!footer && width === 'form';
  usePageTitle(title);

  const titleRow = (
    <View style={[styles.titleRow, !!back && styles.withBack]}>
      {!!back && <BackButton fallback={back} />}
      <Text
        variant={back ? 'title' : 'figure'}
        role="heading"
        numberOfLines={1}
        style={styles.fill}
      >
        {title}
      </Text>
      {actions}
    </View>
  );

  return (
    <View
      style={[
        styles.page,
        plain && styles.plain,
        { paddingLeft: left, paddingRight: right, paddingBottom: footer ? 0 : bottom },
      ]}
    >
      <View style={[styles.plain, !plain && styles.ruled, { paddingTop: top }]}>
        <View style={centred(width)}>
          {header === undefined ? titleRow : header}
          {subheader}
        </View>
      </View>
      <OfflineMark />
      {scroll ? (
        <KeyboardAwareScrollView
          enableOnAndroid
          enableResetScrollToCoords={false}
          keyboardShouldPersistTaps="handled"
          style={footerFollows && styles.snug}
          contentContainerStyle={[styles.content, footerFollows && styles.closeUp, centred(width)]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {!!footer && (
        <View style={[!footerFollows && styles.footer, { paddingBottom: bottom }]}>
          <View style={[styles.footerContent, centred(width)]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  plain: { backgroundColor: colours.plain },
  ruled: { borderBottomWidth: 1, borderBottomColor: colours.border },
  fill: { flex: 1 },
  snug: { flexGrow: 0 },
  closeUp: { paddingBottom: SPACE.tight },
  titleRow: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.small,
  },
  withBack: { paddingLeft: SPACE.tight, gap: 2 },
  content: { flexGrow: 1, gap: SPACE.between, padding: SPACE.gutter, paddingBottom: SPACE.section },
  footer: { borderTopWidth: 1, borderTopColor: colours.border, backgroundColor: colours.card },
  footerContent: {
    gap: SPACE.small,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.between,
  },
}));
