import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDeleteDraftMutation, useSaveListingMutation } from '@/api/endpoints/listings';
import { goBack, useLeaveGuard } from '@/components/ui';
import {
  draftSchema,
  faultyFields,
  fieldsOf,
  LISTING_FIELDS,
  publishSchema,
  type Listing,
  type ListingChanges,
  type ListingFields,
  type ListingStatus,
} from '@/domain/listing';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { toast } from '@/utils/toast';

import { toFields, toPreview, toValues } from './editorValues';
import { usePhotoUploads } from './usePhotoUploads';

type Action = 'saveDraft' | 'submit' | 'deleteDraft';

/** The editor's form and its saving. `listing` is absent for a new one. */
export function useListingEditor(start: ListingFields, listing?: Listing) {
  const { t } = useTranslation();
  const format = useFormat();
  const uploads = usePhotoUploads();
  const [saveListing] = useSaveListingMutation();
  const [deleteDraft] = useDeleteDraftMutation();
  const [id] = useState(() => listing?.id ?? randomUUID());
  const [status, setStatus] = useState(listing?.status);
  const [storedValues, setStoredValues] = useState(() => toValues(start, format));
  const [busy, setBusy] = useState<Action>();
  const [attempts, setAttempts] = useState(0);
  // A ref, since Publish saves twice in one press.
  const basedOn = useRef(listing && start);
  const isDraft = !listing || listing.status === 'draft';

  const form = useForm({
    initialValues: storedValues,
    schema: publishSchema,
    toInput: (values) => toFields(values, format),
    async onSubmit(valid) {
      const { pictures, allArrived } = await uploadedPictures(valid);
      if (!allArrived) return;
      await store({ ...valid, ...pictures, ...(isDraft && { status: 'active' }) });
      if (isDraft) leave(t('stock.moved.active', { count: 1 }), 'active');
      else leave(t('stock.editor.changesSaved'), listing.status);
    },
  });
  const fields = toFields(form.values, format);
  const { leaveSheet, allowLeaving } = useLeaveGuard(
    JSON.stringify(form.values) !== JSON.stringify(storedValues),
  );

  async function uploadedPictures({ photos, certImageUrl }: ListingFields) {
    const sent = await Promise.all(photos.map(uploads.fileUrlOf));
    const certificate = certImageUrl && (await uploads.fileUrlOf(certImageUrl));
    return {
      pictures: { photos: sent.filter((url) => url !== null), certImageUrl: certificate },
      allArrived: !sent.includes(null) && !certImageUrl === !certificate,
    };
  }

  async function store(changes: ListingChanges) {
    const overrule = form.failure?.code === 'changed_elsewhere';
    const edit = { ...changes, basedOn: basedOn.current, overrule };
    const saved = await saveListing({ id, changes: edit }).unwrap();
    basedOn.current = fieldsOf({ ...(basedOn.current ?? saved), ...changes });
    setStatus(saved.status);
  }

  /** Stores all that a draft can hold, and says whether that was everything. */
  async function keepDraft(): Promise<boolean> {
    const { pictures, allArrived } = await uploadedPictures(fields);
    const changes: ListingChanges = { ...fields, ...pictures };
    const unstorable = faultyFields(draftSchema, fields);
    for (const name of unstorable) {
      delete changes[name];
      await form.setFieldTouched(name);
    }
    await store(changes);
    // From here a reload opens this draft rather than a blank form.
    router.setParams({ id, like: undefined });
    const isWhole = allArrived && unstorable.length === 0;
    if (isWhole) setStoredValues(form.values);
    return isWhole;
  }

  /** Back to where the seller came from, or to the list that the stone has just joined. */
  function leave(message: string, now: ListingStatus | null) {
    const list = `/seller/stock?status=${now ?? 'draft'}` as const;
    toast(message);
    allowLeaving();
    if (now === listing?.status) goBack(list);
    else router.dismissTo(list);
  }

  const actions: Record<Action, () => Promise<unknown>> = {
    saveDraft: () =>
      form.attempt(async () => {
        if (await keepDraft()) leave(t('stock.editor.draftSaved'), 'draft');
      }),
    async submit() {
      if (!isDraft || (await form.attempt(keepDraft))) return form.submitForm();
      for (const name of faultyFields(publishSchema, fields)) await form.setFieldTouched(name);
    },
    deleteDraft: () =>
      form.attempt(async () => {
        await deleteDraft(id).unwrap();
        leave(t('stock.delete.done', { count: 1 }), null);
      }),
  };

  function errorOf(name: keyof ListingFields): string | undefined {
    const pictures = name === 'photos' || name === 'certImageUrl' ? [fields[name]].flat() : [];
    const reason = pictures.map((key) => key && uploads.byKey[key]?.failure).find(Boolean);
    return reason ? t('stock.photos.failed', { reason }) : form.field(name).error;
  }

  const arrivedPhotos = fields.photos.flatMap((key) =>
    key in uploads.byKey ? (uploads.byKey[key]?.fileUrl ?? []) : key,
  );

  return {
    ...{ form, uploads, status, isDraft, busy, attempts, errorOf, leaveSheet },
    preview: toPreview({ ...fields, photos: arrivedPhotos }),
    faults: LISTING_FIELDS.filter(errorOf),
    async run(action: Action) {
      Keyboard.dismiss();
      setBusy(action);
      await actions[action]();
      setBusy(undefined);
      setAttempts((count) => count + 1);
    },
  };
}

export type Editor = ReturnType<typeof useListingEditor>;
