import { useTranslation } from 'react-i18next';

import { Banner, Button, OptionField, RowCard, Text } from '@/components/ui';
import { withAnswer, type ImportChoices, type Question } from '@/domain/imports';

import { ColumnsCard } from './ColumnsCard';
import { DefaultQuestions } from './DefaultQuestions';
import { ImportFrame } from './ImportFrame';
import { NumberQuestions } from './NumberQuestions';
import { NO_SETTINGS, openQuestions, type OpenFile, type StockImport } from './useStockImport';
import { WordQuestions } from './WordQuestions';

export interface StepProps {
  flow: StockImport;
  opened: OpenFile;
}

export interface QuestionsProps {
  opened: OpenFile;
  onAnswer(question: Question, answer: string | null): void;
}

export function MatchStep({ flow, opened }: StepProps) {
  const { t } = useTranslation();
  const { file, preview, settings } = opened;
  const count = preview.rows.length;
  const unanswered = openQuestions(opened).length;
  const asking: QuestionsProps = {
    opened,
    onAnswer: (question, answer) => flow.change(withAnswer(settings, question, answer)),
  };

  function correct(columns: ImportChoices['columns']) {
    const corrected = { ...settings, choices: { ...settings.choices, columns } };
    // Kept at once, so that a failed reading loses none of them.
    flow.change(corrected);
    void flow.read(file, corrected);
  }

  const footer = (
    <>
      <Banner tone="danger" message={flow.fault} />
      {unanswered > 0 && (
        <Text variant="caption" weight="medium" colour="orange" align="center">
          {t('imports.match.unanswered', { count: unanswered })}
        </Text>
      )}
      <Button
        needsConnection
        label={t('imports.match.review', { count })}
        onPress={() => flow.review(opened)}
      />
    </>
  );

  return (
    <ImportFrame step="match" onStep={flow.goTo} footer={footer}>
      <RowCard
        icon="document-text-outline"
        tone="green"
        title={file.name}
        detail={t('imports.rows', { count })}
        trailing={
          <Button
            compact
            variant="plain"
            label={t('imports.match.otherFile')}
            onPress={() => flow.goTo('file')}
          />
        }
      />
      {preview.sheets.length > 1 && (
        <OptionField
          label={t('imports.match.sheet')}
          hint={t('imports.match.sheetHelp')}
          options={preview.sheets.map((name) => ({ value: name, label: name }))}
          value={settings.choices.sheet ?? null}
          onChange={(sheet) =>
            sheet &&
            flow.read(file, { ...NO_SETTINGS, choices: { sheet, words: settings.choices.words } })
          }
        />
      )}
      <ColumnsCard
        columns={preview.columns}
        corrections={settings.choices.columns ?? []}
        onCorrect={correct}
      />
      {preview.isRemembered && <Banner icon="bookmark" message={t('imports.match.remembered')} />}
      <NumberQuestions {...asking} />
      <WordQuestions {...asking} />
      <DefaultQuestions {...asking} />
    </ImportFrame>
  );
}
