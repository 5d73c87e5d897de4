import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge, Icon, Text, Touchable } from '@/components/ui';
import { RADIUS, RAIL_WIDTH, SPACE } from '@/constants/theme';
import { themedStyles, useIsCramped, useIsWide } from '@/hooks/useTheme';
import { useUnreadMessages } from '@/hooks/useUnreadMessages';

import { Wordmark } from './Wordmark';

const TABS = [
  { name: 'discover', icon: 'diamond' },
  { name: 'finder', icon: 'locate' },
  { name: 'messages', icon: 'chatbubbles' },
  { name: 'seller', icon: 'storefront' },
  { name: 'account', icon: 'person-circle' },
] as const;
export type TabName = (typeof TABS)[number]['name'];

/** The five tabs: along the bottom of a phone, and as a side rail in a wide window. */
export function TabBar({ current, onOpen }: { current?: string; onOpen(name: TabName): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isRail = useIsWide();
  const isCramped = useIsCramped();
  const unread = useUnreadMessages();

  function open(name: TabName) {
    if (Platform.OS === 'ios') void selectionAsync();
    onOpen(name);
  }

  return (
    <View
      style={
        isRail
          ? [styles.rail, { paddingTop: insets.top, marginLeft: insets.left }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {isRail && (
        <View style={styles.wordmark}>
          <Wordmark />
        </View>
      )}
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {TABS.map(({ name, icon }) => {
          const selected = name === current;
          const ink = selected ? 'brand' : 'secondary';
          const label = t(`common.tabs.${name}`);
          const count = name === 'messages' ? unread : 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={count > 0 ? `${label}, ${t('chat.unread', { count })}` : label}
              aria-selected={selected}
              onPress={() => open(name)}
              style={isRail ? [styles.railTab, selected && styles.railSelected] : styles.barTab}
            >
              <View>
                <Icon name={selected ? icon : `${icon}-outline`} size={24} colour={ink} />
                {!isRail && <CountBadge count={count} style={styles.count} />}
              </View>
              <Text
                colour={ink}
                weight={selected ? 'bold' : 'medium'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={[
                  isRail ? styles.railLabel : styles.barLabel,
                  isCramped && styles.crampedLabel,
                ]}
              >
                {label}
              </Text>
              {isRail && <CountBadge count={count} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { borderTopWidth: 1, borderTopColor: colours.border, backgroundColor: colours.card },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  barLabel: { fontSize: 11, lineHeight: 16 },
  crampedLabel: { fontSize: 10 },
  count: { position: 'absolute', top: -3, left: 16 },
  rail: {
    width: RAIL_WIDTH,
    paddingHorizontal: SPACE.between,
    borderRightWidth: 1,
    borderRightColor: colours.border,
    backgroundColor: colours.card,
  },
  wordmark: { padding: SPACE.between, marginBottom: SPACE.between },
  railTabs: { gap: SPACE.tight },
  railTab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    paddingHorizontal: SPACE.between,
    borderRadius: RADIUS.card,
  },
  railLabel: { flex: 1 },
  railSelected: { backgroundColor: colours.brandTint },
}));
