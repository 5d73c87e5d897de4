import { router } from 'expo-router';
import { View } from 'react-native';

import { centred, Icon, Row, Text, Touchable } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Thread } from '@/domain/chat';
import { themedStyles } from '@/hooks/useTheme';

import { SubjectPicture } from './SubjectPicture';
import { useSubject } from './useSubject';

export function PinnedSubject({ thread }: { thread: Thread }) {
  const styles = useStyles();
  const { title, sum, note, href } = useSubject(thread);
  const row = (
    <Row gap={SPACE.between} style={[styles.row, centred('form')]}>
      <SubjectPicture thread={thread} size={48} />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Row align="baseline">
          {!!sum && (
            <Text weight="bold" colour="brand" numberOfLines={1} style={styles.sum}>
              {sum}
            </Text>
          )}
          {!!note && (
            <Text variant="caption" colour="secondary" numberOfLines={1} style={styles.words}>
              {note}
            </Text>
          )}
        </Row>
      </View>
      {!!href && <Icon name="chevron-forward" size={18} colour="secondary" />}
    </Row>
  );
  return (
    <View style={styles.strip}>
      {href ? (
        <Touchable role="link" onPress={() => router.push(href)}>
          {row}
        </Touchable>
      ) : (
        row
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  row: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.small },
  words: { flex: 1 },
  sum: { flexShrink: 1 },
}));
