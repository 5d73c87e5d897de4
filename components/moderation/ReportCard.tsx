import { useTranslation } from 'react-i18next';

import { CompanyName } from '@/components/access/CompanyName';
import { StoneRow } from '@/components/stone/StoneRow';
import { Avatar, Badge, Banner, Card, Column, RemoteImage, Row, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Report } from '@/domain/report';
import { useCompanyLine } from '@/hooks/useCompanyLine';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/hooks/useStoneText';
import { themedStyles } from '@/hooks/useTheme';

import { ReportActions } from './ReportActions';

export function ReportCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const companyLine = useCompanyLine();
  const { accused, listing, message, action, decidedAt } = report;

  return (
    <Card>
      <Row gap={SPACE.between}>
        <Avatar name={accused.companyName} size={48} />
        <Column gap={2} style={styles.fill}>
          <Badge tone="brand" label={t(`moderation.target.${report.targetType}`)} />
          <CompanyName company={accused} />
          <Text variant="caption" colour="secondary">
            {companyLine(accused)}
          </Text>
        </Column>
      </Row>
      {listing && <StoneRow stone={listing} />}
      {message && (
        <Column style={styles.quote}>
          {!!message.photoUrl && (
            <RemoteImage
              fileUrl={message.photoUrl}
              label={t('moderation.queue.photo')}
              contentFit="contain"
              style={styles.photo}
            />
          )}
          {!!message.text && <Text selectable>{message.text}</Text>}
        </Column>
      )}
      <Banner
        tone={action ? 'neutral' : 'warning'}
        icon="flag"
        title={dotted(
          t('moderation.queue.reportedBy', {
            name: report.reporterName ?? t('moderation.queue.deleted'),
          }),
          format.moment(report.createdAt),
        )}
        message={report.reason}
      />
      {action && !!decidedAt && (
        <Text variant="caption" colour="secondary">
          {dotted(
            t(`moderation.outcomes.${action}`),
            report.decidedByName,
            format.date(decidedAt),
            report.liftedAt && t('moderation.lifted'),
          )}
        </Text>
      )}
      <ReportActions report={report} />
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  quote: {
    padding: SPACE.between,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.border,
  },
  photo: { width: '100%', height: 240 },
}));
