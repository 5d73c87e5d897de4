import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles, useIsWide } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Toaster } from './Toaster';
import { useSlideIn } from './useSlideIn';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Beside the title, such as "Clear all". */
  action?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** Keeps its full height while the content changes. */
  tall?: boolean;
  /** Turn off when the content is a list that scrolls by itself. */
  scroll?: boolean;
}

/** A bottom sheet, and a dialog in a wide window. Its children are mounted only while it shows. */
export function Sheet({ visible, ...props }: SheetProps) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  children,
  action,
  footer,
  tall,
  scroll = true,
}: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const slideIn = useSlideIn();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, isWide && styles.wideStage, { paddingTop: insets.top }]}
      >
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={styles.scrim}
        />
        <Animated.View
          style={[
            styles.panel,
            isWide && styles.dialog,
            tall && styles.tall,
            { paddingBottom: insets.bottom },
            slideIn,
          ]}
        >
          {!isWide && <View style={styles.handle} />}
          <View style={styles.header}>
            <Text variant="title" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            {action}
            <IconButton
              icon="close"
              label={t('common.close')}
              colour="secondary"
              onPress={onClose}
              style={styles.close}
            />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toasts. */}
      <Toaster />
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  wideStage: { justifyContent: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colours.scrim },
  panel: {
    width: '100%',
    maxWidth: 640,
    maxHeight: '94%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colours.card,
    overflow: 'hidden',
  },
  dialog: { maxWidth: 520, maxHeight: '86%', paddingTop: SPACE.small, borderRadius: RADIUS.sheet },
  tall: { height: '94%' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.small,
    borderRadius: RADIUS.round,
    backgroundColor: colours.border,
  },
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    marginHorizontal: SPACE.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  title: { flex: 1, paddingVertical: SPACE.small },
  close: { marginRight: -10 },
  content: { gap: SPACE.gutter, padding: SPACE.gutter },
  footer: {
    gap: SPACE.small,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.between,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
}));
