import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, type TextProps } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Company } from '@/domain/member';

/** A company's name, with the badge while it is verified. */
export function CompanyName({
  company,
  ...text
}: TextProps & { company: Pick<Company, 'companyName' | 'verified'> }) {
  const { t } = useTranslation();
  return (
    <Row gap={SPACE.tight} style={styles.shrink}>
      <Text weight="semibold" numberOfLines={2} style={styles.shrink} {...text}>
        {company.companyName}
      </Text>
      {company.verified && (
        <View accessible role="img" aria-label={t('common.verified')}>
          <Icon name="shield-checkmark" size={15} colour="green" />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
