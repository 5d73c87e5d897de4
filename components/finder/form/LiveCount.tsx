import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMatchPreviewQuery } from '@/api/endpoints/finder';
import { IconCircle, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { criteriaSchema } from '@/domain/finder/schema';
import { check } from '@/domain/validation';
import { useDebounced } from '@/hooks/useDebounced';
import { useFormat } from '@/hooks/useFormat';

import { PhotoStack } from '../PhotoStack';
import { withNumbers, type RequirementValues } from './values';

/** How many listed stones already match the form as it stands. */
export function LiveCount({ values }: { values: RequirementValues }) {
  const { t } = useTranslation();
  const criteria = check(criteriaSchema, withNumbers(useDebounced(values), useFormat()));
  // `data` keeps the last count in view while the next is on its way.
  const { data, error } = useMatchPreviewQuery(criteria.ok ? criteria.value : skipToken);
  if (!criteria.ok || error || !data) return null;

  const { stones, sellers, photos } = data;
  return (
    <Row gap={SPACE.between} aria-live="polite">
      {stones > 0 ? <PhotoStack photos={photos} /> : <IconCircle name="locate" size={32} />}
      <View style={styles.fill}>
        <Text variant="label">
          {stones > 0 ? t('finder.form.matchNow', { count: stones }) : t('finder.form.noMatch')}
        </Text>
        <Text variant="caption" colour="secondary">
          {stones > 0
            ? t('finder.form.fromSellers', { count: sellers })
            : t('finder.form.noMatchHelp')}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
