import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { formatPhone } from '@/domain/phone';
import type { Review } from '@/domain/verification';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import { useVocabulary } from '@/hooks/useVocabulary';

/** What a reviewer holds the document against. */
export function ReviewFacts({ review: { applicant, kind, reference } }: { review: Review }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { term, country } = useVocabulary();

  const specialties = format.list(applicant.specialties.map((species) => term('species', species)));
  const markets = format.list(applicant.markets.map(country)) || t('review.facts.worldwide');
  const verifiedAs = `${applicant.companyName}, ${country(applicant.country)}`;
  const facts: [label: string, value: string | false | null][] = [
    [t('review.facts.verifiedAs'), kind === 'change' && verifiedAs],
    [t('review.facts.contact'), applicant.displayName],
    [t('review.facts.email'), applicant.email],
    [t('joining.fields.phone'), formatPhone(applicant.phone)],
    [t('joining.specialties.title'), kind === 'seller' && specialties],
    [t('joining.markets.title'), kind === 'seller' && markets],
    [t('review.facts.joined'), kind !== 'business' && format.date(applicant.createdAt)],
    [t('joining.fields.reference'), reference],
  ];

  return (
    <View>
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Row key={label} wrap align="flex-start" gap={SPACE.gutter} style={styles.fact}>
            <Text variant="small" colour="secondary">
              {label}
            </Text>
            <Text selectable variant="small" weight="medium" align="right" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fact: { paddingVertical: SPACE.small, borderTopWidth: 1, borderTopColor: colours.border },
  value: { flexGrow: 1, maxWidth: '100%' },
}));
