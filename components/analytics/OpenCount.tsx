import { useTranslation } from 'react-i18next';

import { Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

/** "118 open requirements", with the figure large. */
export function OpenCount({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap={6} align="baseline">
      <Text variant="figure">{useFormat().number(count)}</Text>
      <Text variant="small" colour="secondary">
        {t('analytics.demand.open', { count })}
      </Text>
    </Row>
  );
}
