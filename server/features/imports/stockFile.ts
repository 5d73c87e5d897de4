import {
  wordKey,
  type ColumnField,
  type CountedQuestion,
  type FileColumn,
  type ImportSettings,
  type Question,
} from '@/domain/imports';

import { recogniseColumns } from './columns';
import { decimalMarksOf } from './decimalMarks';
import { currenciesInHeader } from './headers';
import type { StockTable } from './table';
import { saysLabGrown } from './tradeWords';

/** What holds for a whole file while its rows are read, and the questions that they raise. */
export class StockFile {
  readonly columns: FileColumn[];
  readonly settledMark: ReturnType<typeof decimalMarksOf>;
  readonly meanings: Map<string, string | null>;
  readonly labGrownTitle: string | undefined;
  readonly #headerSigns: string[][];
  readonly #positions = new Map<ColumnField, number[]>();
  readonly #questions = new Map<string, CountedQuestion>();

  constructor(
    readonly table: StockTable,
    readonly settings: ImportSettings,
  ) {
    const { columns, words = [] } = settings.choices;
    this.columns = recogniseColumns(table, columns);
    for (const [index, { field }] of this.columns.entries()) {
      if (field) this.#positions.set(field, [...this.positionsOf(field), index]);
    }
    this.settledMark = decimalMarksOf(table, this.columns);
    this.meanings = new Map(words.map((choice) => [wordKey(choice), choice.meaning]));
    this.labGrownTitle = table.titles.find(saysLabGrown);
    this.#headerSigns = table.headers.map(currenciesInHeader);
  }

  positionsOf(field: ColumnField): number[] {
    return this.#positions.get(field) ?? [];
  }

  has(field: ColumnField): boolean {
    return this.#positions.has(field);
  }

  /** The currencies that the sign in each of a field's headers allows. */
  signsInHeader(field: ColumnField): string[][] {
    return this.positionsOf(field).map((index) => this.#headerSigns[index] ?? []);
  }

  ask(question: Question, isNeeded = true): void {
    const key = `${question.kind}:${question.kind === 'word' ? wordKey(question) : question.field}`;
    const counted = this.#questions.get(key) ?? { ...question, rows: 0, isNeeded };
    counted.rows += 1;
    counted.isNeeded ||= isNeeded;
    this.#questions.set(key, counted);
  }

  /** Those that hold up the most rows come first. */
  get questions(): CountedQuestion[] {
    return [...this.#questions.values()].sort((a, b) => b.rows - a.rows);
  }
}
