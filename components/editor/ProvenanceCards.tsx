import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoDropBox } from '@/components/photos/PhotoDropBox';
import {
  Chip,
  Field,
  FieldRow,
  FormCard,
  OptionField,
  Row,
  SelectField,
  TextField,
} from '@/components/ui';
import { LABS, TREATMENTS } from '@/domain/vocabulary';
import { useVocabulary, type Option } from '@/hooks/useVocabulary';

import { PhotoTile } from './PhotoTile';
import type { Editor } from './useListingEditor';

export function OriginCard({
  editor: { form },
  countries,
}: {
  editor: Editor;
  countries: Option[];
}) {
  const { t } = useTranslation();
  const { options } = useVocabulary();
  const treatment = form.field('treatment');
  return (
    <FormCard icon="earth" title={t('stock.editor.provenance')}>
      <Field label={t('stone.fields.treatment')}>
        <Row wrap role="radiogroup" aria-label={t('stone.fields.treatment')}>
          {options('treatment', TREATMENTS).map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              selected={value === treatment.value}
              onPress={() => treatment.onChange(value)}
            />
          ))}
        </Row>
      </Field>
      <FieldRow names={['treatmentNote']}>
        <TextField
          optional
          label={t('stone.fields.treatmentNote')}
          placeholder={t('stock.editor.treatmentNoteExample')}
          {...form.field('treatmentNote')}
        />
      </FieldRow>
      <FieldRow names={['origin', 'locality']}>
        <OptionField
          optional
          label={t('stone.fields.origin')}
          placeholder={t('stone.notStated')}
          options={countries}
          {...form.field('origin')}
        />
        <TextField
          optional
          label={t('stone.fields.locality')}
          placeholder={t('stock.editor.localityExample')}
          {...form.field('locality')}
        />
      </FieldRow>
    </FormCard>
  );
}

export function ReportCard({ editor: { form, uploads, errorOf } }: { editor: Editor }) {
  const { t } = useTranslation();
  const { options } = useVocabulary();
  const scan = form.field('certImageUrl');
  const name = t('stone.fields.certImageUrl');
  return (
    <FormCard icon="ribbon" title={t('stone.certificate.title')} note={t('common.optional')}>
      <FieldRow names={['certLab', 'certNumber']} least={200}>
        <SelectField
          label={t('stone.fields.certLab')}
          placeholder={t('stock.editor.none')}
          options={options('certLab', LABS)}
          {...form.field('certLab')}
        />
        <TextField
          label={t('stone.fields.certNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('certNumber')}
        />
      </FieldRow>
      <FieldRow names={['certImageUrl']}>
        <Field hideLabel={!scan.value} label={name} error={errorOf('certImageUrl')}>
          {scan.value ? (
            <View style={styles.scan}>
              <PhotoTile
                picture={scan.value}
                onRemove={() => scan.onChange(null)}
                {...{ name, uploads }}
              />
            </View>
          ) : (
            <PhotoDropBox
              icon="document-text"
              title={t('stock.photos.addCertificate')}
              help={t('stock.photos.certificateHelp')}
              limit={1}
              onPicked={([photo]) => photo && scan.onChange(uploads.add(photo, 'certificate'))}
            />
          )}
        </Field>
      </FieldRow>
    </FormCard>
  );
}

const styles = StyleSheet.create({ scan: { width: 128 } });
