import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { changeOn } from '@/domain/analytics';
import { useFormat } from '@/hooks/useFormat';

/** "+22%" on the period before. A rise from zero has no percentage, so it says "from 0". */
export function Change({ from, to }: { from: number; to: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const change = changeOn(from, to);
  if (change === null) {
    return to === 0 ? null : (
      <Text variant="caption" weight="semibold" colour="secondary">
        {t('analytics.change.fromZero')}
      </Text>
    );
  }
  const direction = Math.abs(change) < 0.005 ? 'level' : change > 0 ? 'up' : 'down';
  const { sign, colour } = DIRECTIONS[direction];
  return (
    <Text variant="caption" weight="bold" colour={colour}>
      {sign + format.percent(Math.abs(change))}
    </Text>
  );
}

const DIRECTIONS = {
  up: { sign: '+', colour: 'green' },
  level: { sign: '', colour: 'secondary' },
  down: { sign: '−', colour: 'orange' },
} as const;
