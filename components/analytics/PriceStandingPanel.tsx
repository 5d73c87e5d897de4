import { useTranslation } from 'react-i18next';

import { Column, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { FEWEST_LIKE_STONES, type StoneReport } from '@/domain/analytics';
import { useFormat } from '@/hooks/useFormat';

import { Panel } from './Panel';
import { PriceScale } from './PriceScale';

/** Where a stone's price per carat stands among other sellers' like stones. */
export function PriceStandingPanel(report: StoneReport) {
  const { t } = useTranslation();
  return (
    <Panel title={t('analytics.price.title')}>
      <Column gap={SPACE.between}>
        <Standing {...report} />
        <Text variant="caption" colour="secondary">
          {t('analytics.price.help')}
        </Text>
      </Column>
    </Panel>
  );
}

function Standing({ listing: { pricePerCarat, currency }, price }: StoneReport) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!price) return <Text variant="small">{t('analytics.price.singlesOnly')}</Text>;
  const { likeStones, spread, cheaper } = price;
  if (!spread) {
    return (
      <Text variant="small">
        {t('analytics.price.tooFew', { likeStones, least: FEWEST_LIKE_STONES })}
      </Text>
    );
  }

  const scale = <PriceScale spread={spread} own={pricePerCarat} currency={currency} />;
  if (pricePerCarat === null) {
    return (
      <>
        <Text variant="small">{t('analytics.price.unpriced', { likeStones })}</Text>
        {scale}
      </>
    );
  }

  const gap = pricePerCarat / spread.median - 1;
  const verdict = Math.abs(gap) < 0.005 ? 'level' : gap > 0 ? 'above' : 'below';
  return (
    <>
      <Column gap={0}>
        <Text variant="title" colour="brand">
          {t(`analytics.price.${verdict}`, { percent: format.percent(Math.abs(gap)) })}
        </Text>
        <Text variant="small">{t('analytics.price.rank', { cheaper, likeStones })}</Text>
      </Column>
      {scale}
    </>
  );
}
