import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Column, Row } from '@/components/ui';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

import type { Editor } from './useListingEditor';

export function EditorFooter({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, faults, attempts, isDraft, busy, run } = editor;
  const outcome = isDraft && !form.failure ? 'stillADraft' : 'notSaved';
  const fields = format.list(faults.map((name) => t(`stone.fields.${name}`)));
  const summary = fields && t(`stock.editor.${outcome}`, { fields });
  const message = form.failure && !form.failure.fields ? form.failure.message : summary;
  const does = (action: 'saveDraft' | 'submit') => ({
    needsConnection: true,
    busy: busy === action,
    disabled: !!busy,
    onPress: () => run(action),
    style: styles.button,
  });

  return (
    <Column gap={SPACE.small} style={styles.underForm}>
      {attempts > 0 && !busy && <Banner tone="danger" message={message} />}
      <Row gap={SPACE.between} align="flex-start">
        {isDraft && (
          <Button variant="outlined" label={t('stock.editor.saveDraft')} {...does('saveDraft')} />
        )}
        <Button
          tone="orange"
          label={t(isDraft ? 'stock.moves.active' : 'stock.editor.saveChanges')}
          {...does('submit')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  underForm: { maxWidth: CONTENT_WIDTH.form - 2 * SPACE.gutter },
  button: { flex: 1 },
});
