import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompanyName } from '@/components/access/CompanyName';
import { Avatar, BackButton, centred, IconCircle, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Thread } from '@/domain/chat';
import { useCompanyLine } from '@/hooks/useCompanyLine';

import { ThreadOptions } from './ThreadOptions';

/** Who the thread is with. Until it has loaded there is only a title. */
export function ThreadHeader({ thread, back }: { thread?: Thread; back?: Href }) {
  const { t } = useTranslation();
  const companyLine = useCompanyLine();
  const other = thread?.other;
  const unnamed = {
    companyName: t(thread ? 'chat.deletedUser' : 'chat.thread.title'),
    verified: false,
  };
  return (
    <Row gap={0} style={[styles.bar, !back && styles.indented, centred('form')]}>
      {!!back && <BackButton fallback={back} />}
      <Row gap={10} style={styles.fill}>
        {other ? (
          <Avatar name={other.companyName} />
        ) : (
          thread && <IconCircle name="person-outline" tone="neutral" />
        )}
        <View style={styles.fill}>
          <CompanyName
            company={other ?? unnamed}
            role="heading"
            variant="row"
            weight="bold"
            numberOfLines={1}
          />
          {other && (
            <Text variant="caption" colour="secondary" numberOfLines={1}>
              {companyLine(other)}
            </Text>
          )}
        </View>
      </Row>
      {other && <ThreadOptions thread={thread} other={other} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: SPACE.tight },
  indented: { paddingLeft: SPACE.gutter },
  fill: { flex: 1 },
});
