import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { dotted, useStoneText, type Stone } from '@/hooks/useStoneText';

import { StonePhoto } from './StonePhoto';

interface StoneRowProps {
  stone: Stone;
  photoSize?: number;
  /** More lines under the price. */
  children?: ReactNode;
  trailing?: ReactNode;
}

/** A stone on one line of a list. Put it in a `Card` to make it pressable. */
export function StoneRow({ stone, photoSize = 64, children, trailing }: StoneRowProps) {
  const { t } = useTranslation();
  const text = useStoneText();
  return (
    <Row gap={SPACE.between}>
      <StonePhoto fileUrl={stone.photos[0]} size={photoSize} />
      <View style={styles.words}>
        <Row wrap>
          <Text variant="label">{text.title(stone)}</Text>
          {stone.labGrown && <Badge tone="orange" label={t('common.labGrown')} />}
        </Row>
        <Text variant="caption" colour="secondary">
          {dotted(text.lot(stone), text.look(stone), text.provenance(stone))}
        </Text>
        <Row wrap align="baseline">
          <Text weight="bold" colour="brand">
            {text.price(stone)}
          </Text>
          <Text variant="caption" colour="secondary">
            {text.perCarat(stone)}
          </Text>
        </Row>
        {children}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
