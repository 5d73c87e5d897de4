import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColourSwatch } from '@/components/stone/ColourSwatch';
import { ShapeIcon } from '@/components/stone/ShapeIcon';
import { Row, Text, type TextProps } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Listing } from '@/domain/listing';
import { themedStyles } from '@/hooks/useTheme';

import { ATTRIBUTES, useAttributes, type Attribute } from './useAttributes';

interface AttributeValueProps extends TextProps {
  stone: Listing;
  attribute: Attribute;
  value: string | null;
}

/** An attribute's words, with the drawn shape or the swatch that goes with them. */
export function AttributeValue({ stone, attribute, value, ...text }: AttributeValueProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!value) {
    return (
      <Text variant="small" colour="secondary" role="img" aria-label={t('stone.notStated')}>
        —
      </Text>
    );
  }
  return (
    <Row gap={6} style={styles.shrink}>
      {attribute === 'shape' && stone.shape && <ShapeIcon shape={stone.shape} size={20} />}
      {attribute === 'colour' && stone.colour && <ColourSwatch colour={stone.colour} />}
      <Text selectable variant="label" style={styles.shrink} {...text}>
        {value}
      </Text>
    </Row>
  );
}

export function AttributeTable({ stone }: { stone: Listing }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const values = useAttributes()(stone);
  return (
    <View role="table" aria-label={t('stone.detail.attributes')}>
      {ATTRIBUTES.map((attribute) => (
        <Row key={attribute} role="row" gap={SPACE.gutter} style={styles.row}>
          <Text role="rowheader" variant="small" colour="secondary" style={styles.label}>
            {t(`stone.fields.${attribute}`)}
          </Text>
          <Row role="cell" style={styles.value}>
            <AttributeValue align="right" value={values[attribute]} {...{ stone, attribute }} />
          </Row>
        </Row>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { paddingVertical: 9, borderBottomWidth: 1, borderBottomColor: colours.border },
  label: { maxWidth: '50%' },
  value: { flex: 1, justifyContent: 'flex-end' },
  shrink: { flexShrink: 1 },
}));
