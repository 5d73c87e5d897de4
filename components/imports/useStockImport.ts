import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { previewImport, runImport, stockChanged, type StockUpload } from '@/api/endpoints/imports';
import { asFailure } from '@/api/failure';
import type { PickedFile } from '@/components/photos/useFileDrop';
import {
  answerTo,
  type ImportCounts,
  type ImportPreview,
  type ImportProgress,
  type ImportSettings,
} from '@/domain/imports';
import { LIMITS } from '@/domain/limits';
import { useSocketFrame } from '@/hooks/useSocketFrame';
import { useAppDispatch } from '@/hooks/useStore';
import { toast } from '@/utils/toast';

export const NO_SETTINGS: ImportSettings = { defaults: {}, choices: {} };

export interface Work {
  fileName: string;
  stage: 'sending' | ImportProgress['stage'];
  done: number;
  total: number;
  /** A write is seen through once it is sent. */
  writes: boolean;
}

/** A file that the server has read, and the seller's choices since. */
export interface OpenFile {
  file: PickedFile;
  preview: ImportPreview;
  settings: ImportSettings;
}

/** The questions that keep rows out until they are answered. */
export const openQuestions = ({ preview, settings }: OpenFile) =>
  preview.questions.filter(
    (question) => question.isNeeded && answerTo(question, settings) === undefined,
  );

/** The way from a chosen file to saved stones. */
export function useStockImport() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'file' | 'match' | 'review'>('file');
  const [opened, setOpened] = useState<OpenFile>();
  const [imported, setImported] = useState<ImportCounts>();
  const [work, setWork] = useState<Work>();
  const [fault, setFault] = useState<string>();
  const request = useRef<AbortController>(undefined);

  const advance = (progress: Partial<Work>) =>
    setWork((shown) => shown && { ...shown, ...progress });
  useSocketFrame<ImportProgress>('import:progress', advance);

  async function send<Data>(
    { file, settings, writes }: Omit<OpenFile, 'preview'> & Pick<Work, 'writes'>,
    call: (upload: StockUpload) => Promise<Data>,
  ): Promise<Data | undefined> {
    const { signal } = (request.current = new AbortController());
    const onProgress = (done: number) =>
      advance(done < 1 ? { done } : { stage: 'reading', done: 0, total: 0 });
    setFault(undefined);
    setWork({ fileName: file.name, stage: 'sending', done: 0, total: 1, writes });
    try {
      return await call({ file, settings, onProgress, signal });
    } catch (error) {
      const { code, message } = asFailure(error);
      if (!signal.aborted) setFault(code === 'unexpected' ? t('imports.fileGone') : message);
      return undefined;
    } finally {
      setWork(undefined);
    }
  }

  async function read(file: PickedFile, sent: ImportSettings): Promise<OpenFile | undefined> {
    const preview = await send({ file, settings: sent, writes: false }, (upload) =>
      dispatch(previewImport(upload)),
    );
    if (!preview) return undefined;
    const fresh = {
      file,
      preview,
      settings: { defaults: preview.defaults, choices: preview.choices },
    };
    setOpened(fresh);
    return fresh;
  }

  async function open(file: PickedFile) {
    const max = LIMITS.stockFileMegabytes;
    if (file.size > max * 1024 * 1024) return setFault(t('refusals.file_too_large', { max }));
    if (await read(file, NO_SETTINGS)) setStep('match');
  }

  async function review(shown: OpenFile) {
    const { file, preview, settings } = shown;
    const isCurrent =
      settings.defaults === preview.defaults && settings.choices === preview.choices;
    const fresh = isCurrent ? shown : await read(file, settings);
    if (!fresh) return;
    if (openQuestions(fresh).length > openQuestions(shown).length)
      toast(t('imports.match.newQuestions'), 'info');
    else setStep('review');
  }

  async function save(shown: OpenFile) {
    setImported(await send({ ...shown, writes: true }, (upload) => dispatch(runImport(upload))));
    // Also after a failure: the answer may have been lost after the stones were saved.
    dispatch(stockChanged());
  }

  return {
    ...{ step, opened, imported, work, fault, read, open, review, save },
    change: (settings: ImportSettings) => setOpened((shown) => shown && { ...shown, settings }),
    cancel: () => request.current?.abort(),
    goTo(earlier: typeof step) {
      setFault(undefined);
      setStep(earlier);
    },
  };
}

export type StockImport = ReturnType<typeof useStockImport>;
