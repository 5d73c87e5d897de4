import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDecideReportMutation, useLiftReportMutation } from '@/api/endpoints/reports';
import { asFailure } from '@/api/failure';
import { Button, Row, type ButtonProps } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Report, ReportAction } from '@/domain/report';
import { toast } from '@/utils/toast';

import { RevokeSheet } from './RevokeSheet';

const announce = (work: Promise<unknown>, outcome: string) =>
  work.then(
    () => toast(outcome),
    (error: unknown) => toast(asFailure(error).message, 'error'),
  );

export function ReportActions({ report }: { report: Report }) {
  const { t } = useTranslation();
  const [decide, deciding] = useDecideReportMutation();
  const [lift, lifting] = useLiftReportMutation();
  const [revoking, setRevoking] = useState(false);
  const { id } = report;

  const look = {
    compact: true,
    needsConnection: true,
    variant: 'tinted',
    disabled: deciding.isLoading || lifting.isLoading,
    style: styles.button,
  } satisfies Partial<ButtonProps>;
  const doing = (action: ReportAction) => ({
    label: t(`moderation.actions.${action}`),
    onPress: () => announce(decide({ id, action }).unwrap(), t(`moderation.outcomes.${action}`)),
  });

  if (report.action === 'dismiss' || report.liftedAt) return null;
  if (report.action) {
    return (
      <Button
        {...look}
        label={t('moderation.lift')}
        onPress={() => announce(lift(id).unwrap(), t('moderation.lifted'))}
      />
    );
  }
  return (
    <Row wrap align="flex-start" style={styles.row}>
      <Button {...look} {...doing('dismiss')} />
      {report.listing && <Button {...look} {...doing('pause_listing')} tone="orange" />}
      <Button
        {...look}
        tone="danger"
        label={t('moderation.actions.revoke')}
        onPress={() => setRevoking(true)}
      />
      {revoking && <RevokeSheet report={report} onClose={() => setRevoking(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: SPACE.small }, button: { flexGrow: 1 } });
