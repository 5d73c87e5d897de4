import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoStack } from '@/components/finder/PhotoStack';
import { IconCircle, Row, Text } from '@/components/ui';
import type { IncomingRequirement } from '@/domain/finder/types';

/** Why a requirement is in this seller's Incoming. */
export function Reason({ requirement }: { requirement: IncomingRequirement }) {
  const { t } = useTranslation();
  const { matchCount: count, matchPhotos, isSpecialty } = requirement;
  if (count === 0 && !isSpecialty) return null;
  return (
    <Row style={styles.shrink}>
      {count > 0 ? (
        <PhotoStack photos={matchPhotos} />
      ) : (
        <IconCircle name="ribbon" tone="orange" size={32} />
      )}
      <Text variant="label" colour={count > 0 ? 'green' : 'secondary'} style={styles.shrink}>
        {count > 0 ? t('finder.incoming.stonesMatch', { count }) : t('finder.incoming.specialty')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
