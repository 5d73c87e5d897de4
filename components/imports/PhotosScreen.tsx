import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  centred,
  Column,
  Field,
  RowCard,
  RowsSkeleton,
  Screen,
  Segmented,
  useLeaveGuard,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';

import { PhotoActions } from './PhotoActions';
import { PhotoGroupCard } from './PhotoGroupCard';
import { PhotosStart } from './PhotosStart';
import { someOf } from './someOf';
import { EXISTING_MODES, usePhotoBatch, type PhotoBatch } from './usePhotoBatch';

function Summary({ photos }: { photos: PhotoBatch }) {
  const { t } = useTranslation();
  const { groups = [], unmatched = [], size = 0 } = photos.batch ?? {};
  const withPhotos = groups.filter(({ listing }) => listing.photos.length > 0);
  const mayChoose = !photos.busy && withPhotos.every(({ state }) => state !== 'attached');
  const existing = t('imports.photos.existing', { count: withPhotos.length });
  return (
    <Column>
      <RowCard
        icon="images-outline"
        title={t('imports.photos.count', { count: size })}
        detail={t('imports.photos.matched', { count: groups.length })}
        trailing={
          !photos.busy && (
            <Button
              compact
              variant="plain"
              label={t('imports.match.otherFile')}
              onPress={photos.startAgain}
            />
          )
        }
      />
      <Banner
        tone="warning"
        title={t('imports.photos.unmatched', { count: unmatched.length })}
        message={someOf(unmatched, 30)}
      />
      {withPhotos.length > 0 && mayChoose && (
        <Field label={existing}>
          <Segmented
            label={existing}
            options={EXISTING_MODES.map((value) => ({
              value,
              label: t(`imports.photos.modes.${value}`),
            }))}
            value={photos.mode}
            onChange={photos.setMode}
          />
        </Field>
      )}
    </Column>
  );
}

export function PhotosScreen() {
  const { t } = useTranslation();
  const photos = usePhotoBatch();
  const { batch, busy, mode } = photos;
  const { leaveSheet } = useLeaveGuard(busy === 'sending');
  const frame = { title: t('imports.photos.title'), back: '/seller' } as const;

  if (!batch) {
    return (
      <Screen {...frame}>
        {busy ? <RowsSkeleton /> : <PhotosStart fault={photos.fault} onPicked={photos.choose} />}
      </Screen>
    );
  }
  return (
    <Screen {...frame} scroll={false} footer={<PhotoActions photos={photos} />}>
      <FlatList
        data={batch.groups}
        extraData={mode}
        keyExtractor={({ listing }) => listing.id}
        renderItem={({ item }) => <PhotoGroupCard group={item} mode={mode} />}
        // Each thumbnail is decoded from a full-size photo.
        initialNumToRender={6}
        windowSize={3}
        ListHeaderComponent={<Summary photos={photos} />}
        contentContainerStyle={[styles.list, centred('form')]}
      />
      {leaveSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.between, padding: SPACE.gutter } });
