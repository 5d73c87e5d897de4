import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStockMove } from '@/components/stock/useStockMove';
import { Banner, Button, ProgressBar, Row, Text } from '@/components/ui';
import type { ListingStatus } from '@/domain/listing';

import type { PhotoBatch } from './usePhotoBatch';

const openStock = (status: ListingStatus) => router.dismissTo(`/seller/stock?status=${status}`);

/** Send, then publish: whichever is next for this batch. */
export function PhotoActions({ photos }: { photos: PhotoBatch }) {
  const { t } = useTranslation();
  const { move, moving, moveSheets } = useStockMove();
  const [published, setPublished] = useState<string[]>([]);
  const { attached, photosInAll: total, photosLeft: left } = photos;

  if (photos.busy) {
    const label = t('imports.photos.sending');
    return (
      <>
        <Row spread>
          <Text variant="label">{label}</Text>
          <Text variant="small" colour="secondary">
            {t('imports.progress.count', { done: total - left, total })}
          </Text>
        </Row>
        <ProgressBar label={label} fraction={1 - left / total} />
      </>
    );
  }

  const drafts = attached.filter(({ id, status }) => status === 'draft' && !published.includes(id));
  const failed = photos.batch?.groups.filter(({ state }) => state === 'failed').length ?? 0;

  async function publish() {
    const outcome = await move(
      'active',
      drafts.map(({ id }) => id),
    );
    if (!outcome) return;
    setPublished([...published, ...outcome.movedIds]);
    if (outcome.unmoved.length === 0 && left === 0) openStock('active');
  }

  return (
    <>
      {failed > 0 && (
        <Banner tone="danger" message={t('imports.photos.failed', { count: failed })} />
      )}
      {failed === 0 && attached.length > 0 && (
        <Banner tone="green" message={t('imports.photos.attached', { count: attached.length })} />
      )}
      {(left > 0 || attached.length === 0) && (
        <Button
          needsConnection
          disabled={left === 0}
          variant={drafts.length > 0 ? 'tinted' : 'filled'}
          label={failed > 0 ? t('common.retry') : t('imports.photos.attach', { count: left })}
          onPress={photos.send}
        />
      )}
      {drafts.length > 0 && (
        <Button
          needsConnection
          tone="orange"
          label={t('imports.photos.publish', { count: drafts.length })}
          busy={!!moving}
          onPress={publish}
        />
      )}
      {attached.length > 0 && drafts.length === 0 && left === 0 && (
        <Button label={t('imports.done.stock')} onPress={() => openStock('active')} />
      )}
      {moveSheets}
    </>
  );
}
