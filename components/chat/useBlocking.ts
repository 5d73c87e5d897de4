import { useTranslation } from 'react-i18next';

import { useSetBlockedMutation } from '@/api/endpoints/blocks';
import { asFailure } from '@/api/failure';
import type { Company } from '@/domain/member';
import { toast } from '@/utils/toast';

/** Blocks or unblocks a member, and says how that went. */
export function useBlocking({ id: memberId, companyName: name }: Company) {
  const { t } = useTranslation();
  const [save, { isLoading }] = useSetBlockedMutation();

  async function setBlocked(blocked: boolean) {
    const { error } = await save({ memberId, blocked });
    if (error) toast(asFailure(error).message, 'error');
    else toast(t(blocked ? 'chat.block.done' : 'chat.block.undone', { name }));
  }

  return { setBlocked, isSaving: isLoading };
}
