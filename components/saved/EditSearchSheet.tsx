import { useTranslation } from 'react-i18next';

import { useDeleteSearchMutation, useRenameSearchMutation } from '@/api/endpoints/search';
import { Banner, Button, Sheet, TextField } from '@/components/ui';
import { SEARCH_NAME_LENGTH, searchNameSchema } from '@/domain/search/savedSearch';
import type { SavedSearch } from '@/domain/search/types';
import { useForm } from '@/hooks/useForm';
import { toast } from '@/utils/toast';

export function EditSearchSheet({
  search: { id, name },
  onClose,
}: {
  search: SavedSearch;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [rename] = useRenameSearchMutation();
  const [deleteSearch, deletion] = useDeleteSearchMutation();
  const form = useForm({
    initialValues: { name },
    schema: searchNameSchema,
    onSubmit: (input) =>
      rename({ id, ...input })
        .unwrap()
        .then(onClose),
  });

  async function remove() {
    if (!(await form.attempt(() => deleteSearch(id).unwrap()))) return;
    onClose();
    toast(t('discover.searches.deleted'));
  }

  return (
    <Sheet visible title={t('discover.searches.title')} onClose={onClose}>
      <Banner tone="danger" message={form.failure?.message} />
      <TextField
        label={t('discover.searches.name')}
        maxLength={SEARCH_NAME_LENGTH}
        selectTextOnFocus
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <Button
        needsConnection
        label={t('common.save')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <Button
        needsConnection
        variant="tinted"
        tone="danger"
        icon="trash-outline"
        label={t('discover.searches.delete')}
        busy={deletion.isLoading}
        onPress={remove}
      />
    </Sheet>
  );
}
