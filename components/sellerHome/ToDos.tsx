import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAwaitingInsight } from '@/components/analytics/Insights';
import { SideBySide } from '@/components/analytics/Panel';
import { useIsNewSeller } from '@/components/analytics/useIsNewSeller';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { RADIUS, SPACE, TONES, type Tone } from '@/constants/theme';
import { useColours } from '@/hooks/useTheme';
import { useUnreadMessages } from '@/hooks/useUnreadMessages';

/** What awaits the seller. With nothing waiting, nothing is drawn. */
export function ToDos() {
  const { t } = useTranslation();
  const isNew = useIsNewSeller();
  const awaiting = useAwaitingInsight();
  const unread = useUnreadMessages();
  if (!isNew && !awaiting && unread === 0) return null;
  return (
    <SideBySide>
      {isNew && (
        <ToDo
          tone="orange"
          icon="diamond-outline"
          title={t('analytics.home.firstStone.title')}
          detail={t('analytics.home.firstStone.help')}
          onPress={() => router.push('/seller/edit/new')}
        />
      )}
      {awaiting && <ToDo tone="orange" {...awaiting} />}
      {unread > 0 && (
        <ToDo
          tone="brand"
          icon="chatbubbles-outline"
          title={t('analytics.home.unread', { count: unread })}
          detail={t('analytics.home.unreadHelp')}
          onPress={() => router.navigate('/messages')}
        />
      )}
    </SideBySide>
  );
}

interface ToDoProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail: string;
  onPress(): void;
}

function ToDo({ tone, icon, title, detail, onPress }: ToDoProps) {
  const { text, tint } = TONES[tone];
  const colours = useColours();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colours[tint], borderColor: colours[text] }]}
    >
      <Icon name={icon} size={24} colour={text} />
      <View style={styles.words}>
        <Text variant="label" colour={text}>
          {title}
        </Text>
        <Text variant="caption" colour="secondary">
          {detail}
        </Text>
      </View>
      <Icon name="arrow-forward-circle" size={26} colour={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACE.between,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
});
