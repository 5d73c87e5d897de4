import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { asFailure } from '@/api/failure';
import { Button } from '@/components/ui';
import { toast } from '@/utils/toast';

const PAUSE_SECONDS = 30;

/** A new code cancels the last one, so the button waits while that one may still be on its way. */
export function ResendButton({
  justSent,
  onResend,
}: {
  justSent?: boolean;
  onResend(): Promise<unknown>;
}) {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(justSent ? PAUSE_SECONDS : 0);

  useEffect(() => {
    if (seconds === 0) return;
    const tick = setTimeout(() => setSeconds(seconds - 1), 1000);
    return () => clearTimeout(tick);
  }, [seconds]);

  async function resend() {
    setSeconds(PAUSE_SECONDS);
    try {
      await onResend();
      toast(t('auth.code.resent'));
    } catch (error) {
      setSeconds(0);
      toast(asFailure(error).message, 'error');
    }
  }

  return (
    <Button
      compact
      variant="plain"
      label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
      disabled={seconds > 0}
      onPress={resend}
    />
  );
}
