import { foldText, isOneOf } from '../text';
import { PRICE_BASES, WORD_LENGTH, type ImportSettings, type WordChoice } from './choices';
import type { Question } from './types';

/** The same for every way of typing a word in one column. */
export const wordKey = ({ field, word }: Omit<WordChoice, 'meaning'>) =>
  `${field}:${foldText(word.slice(0, WORD_LENGTH)).trim().replace(/\s+/g, ' ')}`;

/** Undefined until it is answered. Null is an answer: it reads a word as a blank cell. */
export function answerTo(
  question: Question,
  { defaults, choices }: ImportSettings,
): string | null | undefined {
  switch (question.kind) {
    case 'default':
      return defaults[question.field] ?? undefined;
    case 'priceBasis':
      return choices.priceBasis;
    case 'decimalMark':
      return choices.decimalMarks?.[question.field];
    case 'word': {
      const key = wordKey(question);
      return choices.words?.find(
        (choice) => choice.field === question.field && wordKey(choice) === key,
      )?.meaning;
    }
  }
}

export function withAnswer(
  settings: ImportSettings,
  question: Question,
  answer: string | null,
): ImportSettings {
  const { defaults, choices } = settings;
  const choosing = (change: ImportSettings['choices']) => ({
    defaults,
    choices: { ...choices, ...change },
  });
  switch (question.kind) {
    case 'default':
      return { choices, defaults: { ...defaults, [question.field]: answer } };
    case 'priceBasis':
      return isOneOf(PRICE_BASES, answer) ? choosing({ priceBasis: answer }) : settings;
    case 'decimalMark':
      return choosing({ decimalMarks: { ...choices.decimalMarks, [question.field]: answer } });
    case 'word': {
      const { field, word } = question;
      const others = choices.words?.filter((choice) => wordKey(choice) !== wordKey(question)) ?? [];
      return choosing({ words: [...others, { field, word, meaning: answer }] });
    }
  }
}
