import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Listing } from '@/domain/listing';
import { useFormat } from '@/hooks/useFormat';
import { useStoneText } from '@/hooks/useStoneText';
import { useIsWide } from '@/hooks/useTheme';
import { useVocabulary } from '@/hooks/useVocabulary';

/** The name and price, and the facts that most change what a stone is worth. */
export function StoneHeadline({ stone }: { stone: Listing }) {
  const { t } = useTranslation();
  const text = useStoneText();
  const format = useFormat();
  const { term } = useVocabulary();
  const isWide = useIsWide();
  const lot = text.lot(stone);
  return (
    <Column gap={2}>
      <Text variant={isWide ? 'figure' : 'title'} role="heading">
        {text.fullTitle(stone)}
      </Text>
      <Row wrap align="baseline" gap={10}>
        <Text variant={isWide ? 'hero' : 'figure'} colour="brand">
          {text.price(stone)}
        </Text>
        {!!stone.pricePerCarat && !stone.priceOnRequest && (
          <Text variant="small" colour="secondary">
            {t('stone.detail.total', {
              perCarat: format.money(stone.pricePerCarat, stone.currency),
            })}
          </Text>
        )}
      </Row>
      <Row wrap gap={6} style={styles.badges}>
        {stone.labGrown && <Badge solid tone="orange" label={t('common.labGrown')} />}
        {stone.certLab && <Badge solid tone="green" label={term('certLab', stone.certLab)} />}
        <Badge label={text.provenance(stone)} />
        {!!lot && <Badge tone="brand" label={lot} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ badges: { rowGap: 6, marginTop: SPACE.tight } });
