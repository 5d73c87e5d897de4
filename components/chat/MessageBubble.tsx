import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, Text, Touchable } from '@/components/ui';
import { GRADIENTS, RADIUS, SHADOWS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useOutbox } from '@/hooks/useOutbox';
import { themedStyles } from '@/hooks/useTheme';

import { SentPhoto, UnsentPhoto } from './MessagePhoto';
import { isStuck, ProgressMark } from './ProgressMark';
import type { TimelineRow } from './timeline';

interface MessageBubbleProps {
  row: TimelineRow;
  otherName: string;
  onOptions(key: string): void;
  onZoom(photoUrl: string): void;
}

export function MessageBubble({ row, otherName, onOptions, onZoom }: MessageBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const outbox = useOutbox();
  const { progress, message, unsent } = row;
  const photoUrl = message?.photoUrl;
  const hasPhoto = !!(photoUrl || unsent?.hasPhoto);
  const text = row.text || (hasPhoto ? '' : t('chat.photoRemoved'));
  const stuck = isStuck(progress);
  const isFilled = !!progress && !stuck;
  const showOptions = () => onOptions(row.key);
  const press = () => (unsent && progress === 'failed' ? outbox.retry(unsent) : showOptions());

  return (
    <View
      role="group"
      aria-label={progress ? t('chat.message.you') : otherName}
      style={[
        progress ? styles.ownSide : styles.otherSide,
        row.startsRun ? styles.apart : styles.close,
      ]}
    >
      <View
        style={[
          styles.bubble,
          progress ? styles.own : styles.other,
          stuck && styles.stuck,
          hasPhoto && styles.withPhoto,
        ]}
      >
        {isFilled && (
          <LinearGradient
            colors={GRADIENTS.brand}
            start={[0, 0]}
            end={[1, 1]}
            style={StyleSheet.absoluteFill}
          />
        )}
        {!!photoUrl && (
          <SentPhoto
            fileUrl={photoUrl}
            onPress={() => onZoom(photoUrl)}
            onLongPress={showOptions}
          />
        )}
        {unsent?.hasPhoto && <UnsentPhoto clientId={unsent.clientId} />}
        <Touchable onPress={press} onLongPress={showOptions} style={styles.words}>
          {!!text && (
            <Text
              colour={isFilled ? 'onFill' : row.text ? 'text' : 'secondary'}
              style={styles.text}
            >
              {text}
            </Text>
          )}
          <Row gap={3} style={styles.stamp}>
            <Text variant="caption" colour={isFilled ? 'onFill' : 'secondary'} style={styles.time}>
              {format.date(row.at, 'time')}
            </Text>
            {progress && <ProgressMark progress={progress} colour="onFill" />}
          </Row>
        </Touchable>
      </View>
      {stuck && (
        <Row gap={0} style={styles.marker}>
          <Touchable onPress={press} style={styles.reason}>
            <Text
              variant="caption"
              weight="semibold"
              colour="danger"
              align="right"
              aria-live="polite"
            >
              {unsent?.refusal
                ? t('chat.message.refused', { reason: unsent.refusal })
                : t('chat.message.failed')}
            </Text>
          </Touchable>
          <IconButton
            icon="ellipsis-horizontal"
            label={t('chat.message.options')}
            size={18}
            colour="secondary"
            onPress={showOptions}
          />
        </Row>
      )}
    </View>
  );
}

const TAIL = 4;

const useStyles = themedStyles((colours) => ({
  ownSide: { alignItems: 'flex-end' },
  otherSide: { alignItems: 'flex-start' },
  apart: { marginTop: SPACE.between },
  close: { marginTop: SPACE.tight },
  bubble: {
    maxWidth: '82%',
    borderRadius: RADIUS.feature,
    overflow: 'hidden',
    boxShadow: SHADOWS.card,
  },
  own: { borderBottomRightRadius: TAIL, backgroundColor: colours.brandFill },
  other: { borderBottomLeftRadius: TAIL, backgroundColor: colours.card },
  stuck: { backgroundColor: colours.dangerTint },
  withPhoto: { width: 236 },
  // The stamp shares the text's line where it fits, and drops below it where it does not.
  words: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'center',
    columnGap: SPACE.small,
    paddingHorizontal: SPACE.between,
    paddingVertical: SPACE.small,
    outlineOffset: -3,
  },
  text: { maxWidth: '100%' },
  stamp: { marginLeft: 'auto' },
  time: { fontSize: 11 },
  marker: { maxWidth: '100%', marginRight: -SPACE.between, marginBottom: -SPACE.small },
  reason: { flexShrink: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
