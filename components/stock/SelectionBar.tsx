import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useDeleteDraftsMutation,
  useStockIdsMutation,
  type StockQuery,
} from '@/api/endpoints/listings';
import { asFailure } from '@/api/failure';
import { Button, Row, Text, useConfirm } from '@/components/ui';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import type { MoveTarget } from '@/domain/listing';
import { toast } from '@/utils/toast';

import { MoveButtons } from './MoveButtons';
import type { Selection } from './useSelection';
import type { useStockMove } from './useStockMove';

interface SelectionBarProps extends Pick<ReturnType<typeof useStockMove>, 'move' | 'moving'> {
  selection: Selection;
  shown: Required<StockQuery>;
  /** How many listings the tab and search hold, loaded or not. */
  total: number;
}

export function SelectionBar({ selection, shown, total, move, moving }: SelectionBarProps) {
  const { t } = useTranslation();
  const { confirm, confirmSheet } = useConfirm();
  const [fetchIds, { isLoading: isSelectingAll }] = useStockIdsMutation();
  const [deleteDrafts, { isLoading: isDeleting }] = useDeleteDraftsMutation();
  const ids = [...(selection.ids ?? [])];
  const count = ids.length;

  async function selectAll() {
    const { data, error } = await fetchIds(shown);
    if (data) selection.add(data.ids);
    else toast(asFailure(error).message, 'error');
  }

  async function moveSelected(to: MoveTarget) {
    const question = {
      title: t(`stock.confirm.${to}.title`, { total: count }),
      message: t(`stock.confirm.${to}.message`),
      confirmLabel: t(`stock.moves.${to}`),
    };
    if (count > 1 && !(await confirm(question))) return;
    if (await move(to, ids)) selection.stop();
  }

  async function deleteSelected() {
    const agreed = await confirm({
      title: t('stock.delete.title', { count }),
      message: t('stock.delete.message'),
      confirmLabel: t('stock.delete.action'),
      destructive: true,
    });
    if (!agreed) return;
    const { data, error } = await deleteDrafts({ ids });
    if (error) return toast(asFailure(error).message, 'error');
    toast(t('stock.delete.done', { count: data }));
    selection.stop();
  }

  return (
    <>
      <Row wrap style={styles.summary}>
        <Text variant="row" aria-live="polite" style={styles.count}>
          {t('stock.select.chosen', { count })}
        </Text>
        {count > 0 && (
          <Button compact variant="plain" label={t('common.clear')} onPress={selection.restart} />
        )}
        {total > 0 && (
          <Button
            compact
            variant="plain"
            label={t('stock.select.all', { total })}
            busy={isSelectingAll}
            onPress={selectAll}
          />
        )}
      </Row>
      <MoveButtons
        from={{ status: shown.status, pausedReason: null }}
        busy={moving?.to}
        disabled={count === 0 || isDeleting}
        onMove={moveSelected}
      >
        {shown.status === 'draft' && (
          <Button
            compact
            needsConnection
            variant="tinted"
            tone="danger"
            label={t('stock.delete.action')}
            busy={isDeleting}
            disabled={count === 0 || !!moving}
            onPress={deleteSelected}
            style={styles.delete}
          />
        )}
      </MoveButtons>
      {confirmSheet}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: TOUCH_TARGET, marginTop: -SPACE.small, marginBottom: -SPACE.tight },
  count: { flexGrow: 1 },
  delete: { minWidth: '36%' },
});
