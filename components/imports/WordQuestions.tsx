import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, OptionField, Section, Text } from '@/components/ui';
import { answerTo, wordKey } from '@/domain/imports';
import { dotted } from '@/hooks/useStoneText';

import { MappingRow } from './MappingRow';
import type { QuestionsProps } from './MatchStep';
import { useFieldWords } from './useFieldWords';

const AT_A_TIME = 20;
const BLANK = '(blank)';

export function WordQuestions({ opened: { preview, settings }, onAnswer }: QuestionsProps) {
  const { t } = useTranslation();
  const words = useFieldWords();
  const [shown, setShown] = useState(AT_A_TIME);
  // Sorted by the answers that the file was read with, so that a row stays put once it is answered.
  const questions = preview.questions
    .filter((question) => question.kind === 'word')
    .map((question) => ({ ...question, wasKnown: answerTo(question, preview) !== undefined }))
    .sort((a, b) => Number(a.wasKnown) - Number(b.wasKnown));
  if (questions.length === 0) return null;
  const more = Math.min(AT_A_TIME, questions.length - shown);

  return (
    <Section title={t('imports.match.words')}>
      <Card>
        <Text variant="small" colour="secondary">
          {t('imports.match.wordsHelp')}
        </Text>
        {questions.slice(0, shown).map((question) => {
          const { field, word, rows } = question;
          const answer = answerTo(question, settings);
          return (
            <MappingRow
              key={wordKey(question)}
              written={word}
              detail={dotted(words.fieldName(field), t('imports.rows', { count: rows }))}
            >
              <OptionField
                hideLabel
                label={t('imports.match.wordLabel', { word })}
                options={[
                  { value: BLANK, label: t('imports.match.leaveBlank') },
                  ...words.meanings(field),
                ]}
                value={answer === null ? BLANK : (answer ?? null)}
                onChange={(meaning) => onAnswer(question, meaning === BLANK ? null : meaning)}
              />
            </MappingRow>
          );
        })}
        {more > 0 && (
          <Button
            compact
            variant="tinted"
            label={t('imports.match.moreWords', { count: more })}
            onPress={() => setShown(shown + more)}
          />
        )}
      </Card>
    </Section>
  );
}
