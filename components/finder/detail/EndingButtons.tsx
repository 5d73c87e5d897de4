import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEndRequirementMutation } from '@/api/endpoints/finder';
import { asFailure } from '@/api/failure';
import { Button, Row, useConfirm } from '@/components/ui';
import { REQUIREMENT_MOVES, type Ending } from '@/domain/finder/lifecycle';
import type { Requirement } from '@/domain/finder/types';
import { toast } from '@/utils/toast';

export function EndingButtons({ requirement: { id, status } }: { requirement: Requirement }) {
  const { t } = useTranslation();
  const { confirm, confirmSheet } = useConfirm();
  const [endRequirement, { isLoading, originalArgs }] = useEndRequirementMutation();

  async function end(ending: Ending) {
    const agreed = await confirm({
      title: t(`finder.end.${ending}.question`),
      message: t('finder.end.consequence'),
      confirmLabel: t(`finder.end.${ending}.action`),
      destructive: ending === 'closed',
    });
    if (!agreed) return;
    const { error } = await endRequirement({ id, status: ending });
    if (error) toast(asFailure(error).message, 'error');
  }

  return (
    <Row align="flex-start">
      {REQUIREMENT_MOVES[status].map((ending) => (
        <Button
          key={ending}
          compact
          needsConnection
          variant={ending === 'closed' ? 'tinted' : 'outlined'}
          label={t(`finder.end.${ending}.action`)}
          busy={isLoading && originalArgs?.status === ending}
          onPress={() => end(ending)}
          style={styles.button}
        />
      ))}
      {status !== 'open' && (
        <Button
          compact
          icon="repeat"
          label={t('finder.end.postAgain')}
          onPress={() => router.push(`/finder/new?again=${id}`)}
          style={styles.button}
        />
      )}
      {confirmSheet}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
