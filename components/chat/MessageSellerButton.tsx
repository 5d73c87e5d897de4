import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOpenListingThreadMutation } from '@/api/endpoints/threads';
import { asFailure } from '@/api/failure';
import { Button, type ButtonProps } from '@/components/ui';
import { toast } from '@/utils/toast';

/** Opens the buyer's one thread about a listing. */
export function MessageSellerButton({
  listingId,
  ...look
}: { listingId: string } & Partial<
  Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'compact' | 'style'>
>) {
  const { t } = useTranslation();
  const [openThread, { isLoading }] = useOpenListingThreadMutation();

  async function open() {
    const { data, error } = await openThread(listingId);
    if (data) router.push(`/chat/${data.id}`);
    else toast(asFailure(error).message, 'error');
  }

  return (
    <Button
      label={t('chat.messageSeller')}
      icon="chatbubble"
      busy={isLoading}
      needsConnection
      onPress={open}
      {...look}
    />
  );
}
