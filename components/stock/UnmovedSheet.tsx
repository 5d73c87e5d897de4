import { router, type Href } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { Banner, Button, Icon, Row, Sheet, Text, Touchable } from '@/components/ui';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import type { ListingFields, MoveOutcome, MoveTarget, UnmovedListing } from '@/domain/listing';
import { dotted, useStoneText } from '@/hooks/useStoneText';
import { themedStyles } from '@/hooks/useTheme';

const SHOWN_AT_FIRST = 3;

interface Cause {
  key: string;
  field: keyof ListingFields | null;
  message: string;
  stones: UnmovedListing[];
}

/** The commonest cause first. A stone with several faults stands under each. */
function groupByCause(unmoved: UnmovedListing[]): Cause[] {
  const causes = new Map<string, Cause>();
  for (const stone of unmoved) {
    const faults = stone.fields ? Object.entries(stone.fields) : [[null, stone.message]];
    for (const [field, message] of faults as [Cause['field'], string][]) {
      const key = `${field} ${message}`;
      const cause = causes.get(key) ?? { key, field, message, stones: [] };
      cause.stones.push(stone);
      causes.set(key, cause);
    }
  }
  return [...causes.values()].sort((a, b) => b.stones.length - a.stones.length);
}

interface UnmovedSheetProps extends MoveOutcome {
  to: MoveTarget;
  onClose(): void;
}

/** Which stones could not move and why, each leading to its editor. */
export function UnmovedSheet({ to, movedIds, unmoved, onClose }: UnmovedSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title } = useStoneText();
  const causes = useMemo(() => groupByCause(unmoved), [unmoved]);
  const [opened, setOpened] = useState<string[]>([]);
  const sections = causes.map((cause) => ({
    ...cause,
    data: opened.includes(cause.key) ? cause.stones : cause.stones.slice(0, SHOWN_AT_FIRST),
  }));

  function leaveFor(screen: Href) {
    onClose();
    router.navigate(screen);
  }

  return (
    <Sheet
      visible
      scroll={false}
      title={t(`stock.unmoved.${to}`, { count: unmoved.length })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <SectionList
        sections={sections}
        initialNumToRender={30}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          movedIds.length > 0 ? (
            <View style={styles.heading}>
              <Banner tone="green" message={t(`stock.moved.${to}`, { count: movedIds.length })} />
            </View>
          ) : null
        }
        renderSectionHeader={({ section: { field, message, stones } }) => (
          <View style={styles.heading}>
            <Banner
              tone="warning"
              title={dotted(
                field && t(`stone.fields.${field}`),
                t('common.stones', { count: stones.length }),
              )}
              message={message}
            />
          </View>
        )}
        renderItem={({ item }) => (
          <Touchable
            role="link"
            disabled={item.code === 'not_found'}
            onPress={() => leaveFor(`/seller/edit/${item.id}`)}
            style={styles.stone}
          >
            <Text variant="label" style={styles.title}>
              {title(item)}
            </Text>
            <Text variant="small" colour="secondary" numberOfLines={1} style={styles.number}>
              {item.stockNumber}
            </Text>
            <Icon name="chevron-forward" size={16} colour="secondary" />
          </Touchable>
        )}
        renderSectionFooter={({ section: { key, field, stones, data } }) => (
          <Row spread wrap>
            {data.length < stones.length && (
              <Button
                compact
                variant="plain"
                label={t('stock.unmoved.showAll', { total: stones.length })}
                onPress={() => setOpened([...opened, key])}
              />
            )}
            {field === 'photos' && stones.length > 1 && (
              <Button
                compact
                variant="plain"
                icon="images-outline"
                label={t('stock.add.photos')}
                onPress={() => leaveFor('/seller/photos')}
              />
            )}
          </Row>
        )}
      />
    </Sheet>
  );
}

const useStyles = themedStyles((colours) => ({
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
  heading: { paddingTop: SPACE.between },
  stone: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.tight,
    borderBottomWidth: 1,
    borderBottomColor: colours.inset,
  },
  title: { flex: 1 },
  number: { maxWidth: '45%' },
}));
