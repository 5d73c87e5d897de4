import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoDropBox, PhotoSourceButtons } from '@/components/photos/PhotoDropBox';
import { Field, FieldPlace, FormCard, IconButton, Row } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';
import type { PickedPhoto } from '@/utils/photos';

import { PhotoTile } from './PhotoTile';
import type { Editor } from './useListingEditor';

const max = LIMITS.listingPhotos;
const CARD_WIDTH_PER_TILE = 110;
const MOST_COLUMNS = 5;

export function PhotosCard({ editor: { form, uploads, errorOf } }: { editor: Editor }) {
  const { t } = useTranslation();
  const [room, setRoom] = useState(0);
  const columns = Math.max(2, Math.min(MOST_COLUMNS, Math.floor(room / CARD_WIDTH_PER_TILE)));
  const { value: photos, onChange } = form.field('photos');
  const error = errorOf('photos');
  const sources = {
    limit: max - photos.length,
    onPicked: (picked: PickedPhoto[]) =>
      onChange([...photos, ...picked.map((photo) => uploads.add(photo, 'listing'))]),
  };

  function reorder(from: number, to: number) {
    const reordered = [...photos];
    reordered.splice(to, 0, ...reordered.splice(from, 1));
    onChange(reordered);
  }

  function tile(picture: string, index: number) {
    const name = t('stone.detail.photo', { position: index + 1 });
    const arrow = (direction: 'earlier' | 'later', to: number) => (
      <IconButton
        icon={direction === 'earlier' ? 'arrow-back' : 'arrow-forward'}
        size={18}
        colour={photos[to] ? 'brand' : 'faint'}
        label={t(`stock.photos.${direction}`, { name })}
        disabled={!photos[to]}
        onPress={() => reorder(index, to)}
      />
    );
    return (
      <View key={picture} style={[styles.tile, { width: `${100 / columns}%` }]}>
        <PhotoTile
          isCover={index === 0}
          onMakeCover={() => reorder(index, 0)}
          onRemove={() => onChange(photos.filter((other) => other !== picture))}
          {...{ picture, name, uploads }}
        />
        {photos.length > 1 && (
          <Row gap={0} style={styles.arrows}>
            {arrow('earlier', index - 1)}
            {arrow('later', index + 1)}
          </Row>
        )}
      </View>
    );
  }

  return (
    <FieldPlace
      names={['photos']}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <FormCard icon="images" title={t('stone.fields.photos')} note={`${photos.length}/${max}`}>
        <Field
          hideLabel
          label={t('stone.fields.photos')}
          hint={photos.length > 1 ? t('stock.photos.coverHint') : null}
          error={error}
        >
          {photos.length === 0 ? (
            <PhotoDropBox
              title={t('stock.photos.add')}
              help={t('stock.photos.help', { max })}
              faulty={!!error}
              {...sources}
            />
          ) : (
            <View role="group" aria-label={t('stone.fields.photos')}>
              <Row wrap gap={0} align="flex-start" style={styles.tiles}>
                {photos.map(tile)}
              </Row>
              {photos.length < max && <PhotoSourceButtons {...sources} />}
            </View>
          )}
        </Field>
      </FormCard>
    </FieldPlace>
  );
}

const styles = StyleSheet.create({
  tiles: { margin: -SPACE.tight, marginBottom: SPACE.small },
  tile: { padding: SPACE.tight },
  arrows: { justifyContent: 'center', marginBottom: -SPACE.small },
});
