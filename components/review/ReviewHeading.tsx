import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DocumentThumbnail } from '@/components/joining/DocumentThumbnail';
import { Badge, Column, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Review } from '@/domain/verification';
import { useCompanyLine } from '@/hooks/useCompanyLine';

interface ReviewHeadingProps {
  review: Review;
  caption: string;
  badge?: ReactNode;
  withPicture: boolean;
}

export function ReviewHeading({ review, caption, badge, withPicture }: ReviewHeadingProps) {
  const { t } = useTranslation();
  const companyLine = useCompanyLine();
  const { fileUrl, companyName, kind, applicant } = review;
  return (
    <Row gap={SPACE.between} align="flex-start">
      {withPicture && !!fileUrl && <DocumentThumbnail {...{ fileUrl, companyName }} />}
      <Column gap={2} style={styles.words}>
        <Row wrap gap={6}>
          {badge}
          <Badge label={t(`review.kind.${kind}`)} tone={kind === 'change' ? 'orange' : 'brand'} />
        </Row>
        <Text selectable variant="row" role="heading" aria-level={2}>
          {companyName}
        </Text>
        <Text variant="caption" colour="secondary">
          {companyLine({ ...applicant, country: review.country })}
        </Text>
        <Text variant="caption" colour="secondary">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
