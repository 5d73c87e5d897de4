import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <Row>
      <Icon name="diamond-outline" size={26} colour="green" />
      <Text variant="figure" weight="extrabold" colour="brand" maxFontSizeMultiplier={1.2}>
        {t('common.brand')}
      </Text>
    </Row>
  );
}
