import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/limits';
import { useOutbox } from '@/hooks/useOutbox';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { draftChanged } from '@/store/chat/drafts';
import { shrinkPhoto, type PickedPhoto } from '@/utils/photos';
import { toast } from '@/utils/toast';

/** What a member is writing in a thread. The text is kept as a draft when they leave. */
export function useComposer(threadId: string) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const outbox = useOutbox();
  const text = useAppSelector((state) => state.messageDrafts.byThread[threadId] ?? '');
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  const setText = (typed: string) => dispatch(draftChanged({ threadId, text: typed }));

  const words = text.trim();
  const isTooLong = words.length > LIMITS.noteLength;
  const canSend = !isTooLong && (words !== '' || photoUris.length > 0);

  async function addPhotos(picked: PickedPhoto[]) {
    for (const photo of picked) {
      const uri = await shrinkPhoto(photo).catch(() => null);
      if (uri) setPhotoUris((uris) => [...new Set([...uris, uri])]);
      else toast(t('refusals.unreadable_image'), 'error');
    }
  }

  /** Each photo is a message of its own, and the words go with the last. */
  async function send() {
    if (!canSend) return;
    const waiting = [...photoUris];
    setText('');
    setPhotoUris([]);
    try {
      for (; waiting.length > 1; waiting.shift()) await outbox.add(threadId, '', waiting[0]);
      await outbox.add(threadId, words, waiting[0]);
    } catch {
      setText(text);
      setPhotoUris(waiting);
      toast(t('chat.composer.notStored'), 'error');
    }
  }

  return {
    ...{ text, setText, photoUris, addPhotos, canSend, send },
    removePhoto: (uri: string) => setPhotoUris(photoUris.filter((other) => other !== uri)),
    fault: isTooLong
      ? t('chat.composer.tooLong', { max: LIMITS.noteLength, length: words.length })
      : null,
  };
}
