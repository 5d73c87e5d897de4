import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, OptionField, Row, Section, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { answerTo, DEFAULT_FIELDS, type DefaultField } from '@/domain/imports';
import { useProfile } from '@/hooks/useMe';
import { useVocabulary } from '@/hooks/useVocabulary';

import type { QuestionsProps } from './MatchStep';
import { useFieldWords } from './useFieldWords';

export function DefaultQuestions({ opened: { preview, settings }, onAnswer }: QuestionsProps) {
  const { t } = useTranslation();
  const words = useFieldWords();
  const homeMarket = useVocabulary().country(useProfile().country);
  const questions = preview.questions
    .filter((question) => question.kind === 'default')
    .sort((a, b) => DEFAULT_FIELDS.indexOf(a.field) - DEFAULT_FIELDS.indexOf(b.field));
  if (questions.length === 0) return null;

  const ifUnanswered: Partial<Record<DefaultField, string>> = {
    market: homeMarket,
    currency: t('imports.match.usualCurrency'),
  };

  return (
    <Section title={t('imports.match.defaults')}>
      <Card>
        <Text variant="small" colour="secondary">
          {t('imports.match.defaultsHelp')}
        </Text>
        <Row wrap gap={SPACE.between} align="flex-start" style={styles.fields}>
          {questions.map((question) => (
            <OptionField
              key={question.field}
              label={words.fieldName(question.field)}
              optional={!question.isNeeded}
              placeholder={
                question.isNeeded
                  ? undefined
                  : (ifUnanswered[question.field] ?? t('imports.match.leaveBlank'))
              }
              hint={t('imports.match.lacking', { count: question.rows })}
              options={words.meanings(question.field)}
              value={answerTo(question, settings) ?? null}
              onChange={(value) => onAnswer(question, value)}
              style={styles.field}
            />
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { rowGap: SPACE.between },
  field: { flexGrow: 1, flexBasis: '40%', minWidth: 150 },
});
