import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Instant } from '@/domain/wire';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';

export function DaySeparator({ at }: { at: Instant }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();

  function nameOfDay() {
    if (isToday(at)) return t('chat.thread.today');
    if (isYesterday(at)) return t('chat.thread.yesterday');
    return format.date(at, isThisYear(at) ? 'weekday' : 'full');
  }

  return (
    <View style={styles.day}>
      <Text variant="caption" weight="semibold" colour="secondary">
        {nameOfDay()}
      </Text>
    </View>
  );
}

export function UnreadSeparator() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.unread}>
      <View style={styles.rule} />
      <Text variant="badge" colour="orange">
        {t('chat.thread.newMessages')}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  day: {
    alignSelf: 'center',
    marginTop: SPACE.gutter,
    paddingHorizontal: SPACE.between,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.inset,
  },
  unread: { marginTop: SPACE.between },
  rule: { flex: 1, height: 1, opacity: 0.4, backgroundColor: colours.orange },
}));
