import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, View } from 'react-native';

import { ZoomViewer } from '@/components/photos/ZoomViewer';
import { centred, IconButton } from '@/components/ui';
import { SHADOWS, SPACE } from '@/constants/theme';
import type { Thread } from '@/domain/chat';

import { MessageBubble } from './MessageBubble';
import { MessageOptions } from './MessageOptions';
import { DaySeparator, UnreadSeparator } from './Separators';
import type { TimelineRow } from './timeline';

const NEAR_LATEST = 160;
const HOLD_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST };

interface MessageListProps {
  thread: Thread;
  rows: TimelineRow[];
  /** Shown above the oldest message. */
  top: ReactElement | null;
  onReachTop?(): void;
}

export function MessageList({ thread, rows, top, onReachTop }: MessageListProps) {
  const { t } = useTranslation();
  const list = useRef<FlatList<TimelineRow>>(null);
  const [atOpening] = useState(thread);
  const [isScrolledBack, setScrolledBack] = useState(false);
  const [optionsKey, setOptionsKey] = useState<string>();
  const [zoomedUrl, setZoomedUrl] = useState<string>();

  const ownNewest = rows[0]?.progress && rows[0].key;
  useEffect(() => {
    if (ownNewest) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [ownNewest]);

  const firstUnread =
    atOpening.unreadCount > 0 &&
    rows.findLast(({ progress, message }) => !progress && (message?.seq ?? 0) > atOpening.readSeq);
  const photoUrls = rows.flatMap(({ message }) => message?.photoUrl ?? []).reverse();
  const withOptions = rows.find(({ key }) => key === optionsKey);
  const otherName = thread.other?.companyName ?? t('chat.deletedUser');

  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        inverted
        data={rows}
        renderItem={({ item }) => (
          <View>
            {item.startsDay && <DaySeparator at={item.at} />}
            {item === firstUnread && <UnreadSeparator />}
            <MessageBubble
              row={item}
              otherName={otherName}
              onOptions={setOptionsKey}
              onZoom={setZoomedUrl}
            />
          </View>
        )}
        initialNumToRender={20}
        ListFooterComponent={top}
        onEndReached={onReachTop}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => setScrolledBack(nativeEvent.contentOffset.y > NEAR_LATEST)}
        scrollEventThrottle={100}
        maintainVisibleContentPosition={HOLD_PLACE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={[styles.content, centred('form')]}
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-down"
          label={t('chat.thread.toLatest')}
          colour="brand"
          raised
          onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          style={styles.toLatest}
        />
      )}
      {withOptions && (
        <MessageOptions bubble={withOptions} onClose={() => setOptionsKey(undefined)} />
      )}
      <ZoomViewer
        fileUrls={photoUrls}
        index={zoomedUrl ? photoUrls.indexOf(zoomedUrl) : null}
        label={t('chat.photo')}
        onClose={() => setZoomedUrl(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.between },
  toLatest: {
    position: 'absolute',
    right: SPACE.between,
    bottom: SPACE.between,
    boxShadow: SHADOWS.floating,
  },
});
