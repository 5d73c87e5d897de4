import { useTranslation } from 'react-i18next';

import { revokeToken } from '@/api/endpoints/account';
import { useConfirm } from '@/components/ui';
import { useUnsentMessages } from '@/hooks/useOutbox';
import { useAppDispatch } from '@/hooks/useStore';
import { signedOut } from '@/store/session';

export function useSignOut() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsent = useUnsentMessages().length;
  const { confirm, confirmSheet } = useConfirm();

  async function signOut() {
    const agreed = await confirm({
      title: t('account.signOut.title'),
      message:
        unsent > 0 ? t('account.signOut.unsent', { count: unsent }) : t('account.signOut.message'),
      confirmLabel: t(unsent > 0 ? 'account.signOut.discard' : 'auth.signOut'),
      destructive: unsent > 0,
    });
    if (!agreed) return;
    // Signing out must work offline too. The token then leaves this device, and expires by itself.
    dispatch(revokeToken()).catch(() => {});
    dispatch(signedOut());
  }

  return { signOut, signOutSheet: confirmSheet };
}
