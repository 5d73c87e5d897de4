import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompanyName } from '@/components/access/CompanyName';
import { Card, CountBadge, Icon, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Thread } from '@/domain/chat';
import { useFormat } from '@/hooks/useFormat';
import { useAppSelector } from '@/hooks/useStore';
import { themedStyles } from '@/hooks/useTheme';

import { isStuck, ProgressMark } from './ProgressMark';
import { SubjectPicture } from './SubjectPicture';
import type { Bubble } from './timeline';
import { useSubject } from './useSubject';
import { useTimeline } from './useTimeline';

interface ThreadCardProps {
  thread: Thread;
  /** Open in the pane beside the list. */
  chosen: boolean;
  onPress(): void;
}

export function ThreadCard({ thread, chosen, onPress }: ThreadCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { title } = useSubject(thread);
  const [latest] = useTimeline(thread);
  const count = thread.unreadCount;

  return (
    <Card unread={count > 0} onPress={onPress} style={[styles.card, chosen && styles.chosen]}>
      <SubjectPicture thread={thread} size={56} />
      <View style={styles.words}>
        <Row spread>
          <CompanyName
            company={thread.other ?? { companyName: t('chat.deletedUser'), verified: false }}
            colour={thread.other ? 'text' : 'secondary'}
            numberOfLines={1}
          />
          <Text variant="caption" colour={count > 0 ? 'brand' : 'secondary'} style={styles.time}>
            {format.moment(latest?.at ?? thread.createdAt)}
          </Text>
        </Row>
        <Text variant="caption" weight="medium" colour="brand" numberOfLines={1}>
          {title}
        </Text>
        <Row gap={SPACE.tight}>
          <Preview thread={thread} latest={latest} />
          {count > 0 && (
            <View accessible role="img" aria-label={t('chat.unread', { count })}>
              <CountBadge count={count} />
            </View>
          )}
        </Row>
      </View>
    </Card>
  );
}

function Preview({ thread, latest }: { thread: Thread; latest?: Bubble }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = useAppSelector((state) => state.messageDrafts.byThread[thread.id]);
  const isUnread = thread.unreadCount > 0;
  const line = (text: string) => (
    <Text
      variant="small"
      weight={isUnread ? 'semibold' : 'regular'}
      colour={isUnread ? 'text' : 'secondary'}
      numberOfLines={1}
      style={styles.line}
    >
      {text.replace(/\s+/g, ' ')}
    </Text>
  );

  if (draft?.trim() && !isUnread && !isStuck(latest?.progress)) {
    return (
      <>
        <Text variant="label" colour="orange">
          {t('chat.list.draft')}
        </Text>
        {line(draft)}
      </>
    );
  }
  if (!latest) return line(t('chat.list.noMessages'));
  const { progress, text, message, unsent } = latest;
  return (
    <>
      {progress && (
        <ProgressMark progress={progress} colour={progress === 'read' ? 'brand' : 'secondary'} />
      )}
      {!!(message?.photoUrl || unsent?.hasPhoto) && (
        <Icon name="camera" size={15} colour="secondary" />
      )}
      {line(text || t('chat.photo'))}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.between },
  chosen: { boxShadow: `0 0 0 2px ${colours.brand}` },
  words: { flex: 1, gap: 1 },
  time: { flexShrink: 0 },
  line: { flex: 1 },
}));
