import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useConfirm } from './useConfirm';

/** Asks before a form with unsaved changes is left. After a save, call `allowLeaving` and go. */
export function useLeaveGuard(unsaved: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, confirmSheet } = useConfirm();
  const allowed = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.leave.confirm'),
      cancelLabel: t('common.leave.cancel'),
      destructive: true,
    };
    if (allowed.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const askFirst = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [unsaved]);

  return {
    leaveSheet: confirmSheet,
    allowLeaving() {
      allowed.current = true;
    },
  };
}
