import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMoveStockMutation } from '@/api/endpoints/listings';
import { asFailure } from '@/api/failure';
import { ProgressBar, Sheet, Text } from '@/components/ui';
import { IDS_PER_CALL, type MoveOutcome, type MoveTarget } from '@/domain/listing';
import { toast } from '@/utils/toast';

import { UnmovedSheet } from './UnmovedSheet';

/** Publishes, pauses or sells any number of listings. Render `moveSheets` anywhere in the screen. */
export function useStockMove() {
  const { t } = useTranslation();
  const [moveStock, { isLoading, originalArgs }] = useMoveStockMutation();
  const [progress, setProgress] = useState<{ done: number; total: number }>();
  const [partial, setPartial] = useState<MoveOutcome & { to: MoveTarget }>();

  /** Resolves to null if the call failed. Sending the same move again is harmless. */
  const move = useCallback(
    async (to: MoveTarget, ids: string[]): Promise<MoveOutcome | null> => {
      if (ids.length > IDS_PER_CALL) setProgress({ done: 0, total: ids.length });
      const onProgress = (done: number) => setProgress((shown) => shown && { ...shown, done });
      const { data, error } = await moveStock({ to, ids, onProgress });
      setProgress(undefined);
      if (!data) toast(asFailure(error).message, 'error');
      else if (data.unmoved.length > 0) setPartial({ ...data, to });
      else toast(t(`stock.moved.${to}`, { count: ids.length }));
      return data ?? null;
    },
    [moveStock, t],
  );

  return {
    move,
    /** The move that is under way. */
    moving: isLoading ? originalArgs : undefined,
    moveSheets: (
      <>
        {progress && (
          <Sheet visible title={t('stock.progress.title')} onClose={() => setProgress(undefined)}>
            <ProgressBar
              fraction={progress.done / progress.total}
              label={t('stock.progress.title')}
            />
            <Text colour="secondary">{t('stock.progress.done', progress)}</Text>
          </Sheet>
        )}
        {partial && <UnmovedSheet {...partial} onClose={() => setPartial(undefined)} />}
      </>
    ),
  };
}
