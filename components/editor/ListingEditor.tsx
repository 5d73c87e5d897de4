import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusBadge } from '@/components/stock/ListingStatus';
import { StoneFace } from '@/components/stone/StoneCard';
import {
  centred,
  Column,
  FormScroller,
  IconButton,
  Row,
  Screen,
  Text,
  useConfirm,
} from '@/components/ui';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import type { Listing, ListingFields } from '@/domain/listing';
import { useIsWide } from '@/hooks/useTheme';
import { useVocabulary } from '@/hooks/useVocabulary';

import { EditorFooter } from './EditorFooter';
import { IdentityCard } from './IdentityCard';
import { PhotosCard } from './PhotosCard';
import { PriceCard } from './PriceCard';
import { OriginCard, ReportCard } from './ProvenanceCards';
import { useListingEditor } from './useListingEditor';

interface ListingEditorProps {
  title: string;
  start: ListingFields;
  listing?: Listing;
}

export function ListingEditor({ title, start, listing }: ListingEditorProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const countries = useVocabulary().countryOptions();
  const { confirm, confirmSheet } = useConfirm();
  const editor = useListingEditor(start, listing);
  const { status, busy } = editor;

  async function deleteDraft() {
    const agreed = await confirm({
      title: t('stock.delete.title', { count: 1 }),
      message: t('stock.delete.message'),
      confirmLabel: t('stock.delete.action'),
      destructive: true,
    });
    if (agreed) await editor.run('deleteDraft');
  }

  const preview = (
    <Column
      role="region"
      aria-label={t('stock.editor.preview')}
      style={[styles.preview, isWide && styles.beside]}
    >
      <Text variant="label" colour="secondary">
        {t('stock.editor.preview')}
      </Text>
      <View style={[styles.card, isWide && styles.wideCard]}>
        <StoneFace stone={editor.preview} />
      </View>
    </Column>
  );

  return (
    <Screen
      title={title}
      back="/seller/stock"
      scroll={false}
      width={isWide ? 'wide' : 'form'}
      actions={
        <Row gap={0} style={status !== 'draft' && styles.loneBadge}>
          {status && <StatusBadge status={status} />}
          {status === 'draft' && (
            <IconButton
              icon="trash-outline"
              size={22}
              colour="danger"
              label={t('stock.delete.action')}
              disabled={!!busy}
              onPress={deleteDraft}
            />
          )}
        </Row>
      }
      footer={<EditorFooter editor={editor} />}
    >
      <Row gap={0} align="stretch" style={[styles.fill, centred('wide')]}>
        <View style={isWide ? styles.form : styles.fill}>
          <FormScroller faults={editor.faults} attempts={editor.attempts} frozen={!!busy}>
            <PhotosCard editor={editor} />
            <IdentityCard editor={editor} />
            <OriginCard editor={editor} countries={countries} />
            <ReportCard editor={editor} />
            <PriceCard editor={editor} countries={countries} />
            {!isWide && preview}
          </FormScroller>
        </View>
        {isWide && preview}
      </Row>
      {editor.leaveSheet}
      {confirmSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { flexBasis: CONTENT_WIDTH.form, flexShrink: 1 },
  preview: { alignItems: 'center', paddingTop: SPACE.small },
  beside: { flexGrow: 1, flexBasis: 280, padding: SPACE.gutter },
  card: { width: '100%', maxWidth: 200 },
  wideCard: { maxWidth: 280 },
  loneBadge: { marginRight: SPACE.small },
});
