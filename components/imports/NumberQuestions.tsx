import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconCircle, Row, Section, Segmented, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { answerTo, PRICE_BASES } from '@/domain/imports';
import { readNumber } from '@/domain/numbers';
import { useFormat } from '@/hooks/useFormat';

import type { QuestionsProps } from './MatchStep';

/** The questions whose wrong answer would misprice every stone. None has an answer to begin with. */
export function NumberQuestions({ opened: { preview, settings }, onAnswer }: QuestionsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const questions = preview.questions.filter(
    (one) => one.kind === 'priceBasis' || one.kind === 'decimalMark',
  );
  if (questions.length === 0) return null;

  function wordingOf({ kind, field, example }: (typeof questions)[number]) {
    const header = preview.columns.find((column) => column.field === field)?.header ?? '';
    if (kind === 'priceBasis') {
      return {
        label: t('imports.match.priceBasis', { header }),
        help: t('imports.match.priceExample', { example }),
        options: PRICE_BASES.map((value) => ({ value, label: t(`imports.match.${value}`) })),
      };
    }
    return {
      label: t('imports.match.decimalMark', { header, example }),
      help: t('imports.match.decimalHelp'),
      options: (['.', ','] as const).map((value) => ({
        value,
        label: format.toField(readNumber(example, value)),
      })),
    };
  }

  return (
    <Section title={t('imports.match.questions')}>
      {questions.map((question) => {
        const { label, help, options } = wordingOf(question);
        const answer = answerTo(question, settings) ?? null;
        return (
          <Card key={question.kind + question.field}>
            <Row gap={SPACE.between}>
              <IconCircle name={answer ? 'checkmark' : 'help'} tone={answer ? 'green' : 'orange'} />
              <View style={styles.words}>
                <Text weight="semibold">{label}</Text>
                <Text variant="caption" colour="secondary">
                  {help}
                </Text>
              </View>
            </Row>
            <Segmented<string>
              label={label}
              options={options}
              value={answer}
              onChange={(value) => onAnswer(question, value)}
            />
          </Card>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
