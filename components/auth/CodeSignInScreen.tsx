import { useTranslation } from 'react-i18next';

import {
  useRequestCodeMutation,
  useSignInByCodeMutation,
  useSignInOptionsQuery,
} from '@/api/endpoints/auth';

import { CodeForm } from './CodeForm';
import { CodeJourney } from './CodeJourney';
import { useGuestSession } from './useGuestSession';

export function CodeSignInScreen() {
  const { t } = useTranslation();
  const { enter } = useGuestSession();
  const { data: options } = useSignInOptionsQuery();
  const [requestCode] = useRequestCodeMutation();
  const [signInByCode] = useSignInByCodeMutation();
  return (
    <CodeJourney
      icon="key-outline"
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle')}
      offersSms={options?.sms}
      requestCode={(request) => requestCode(request).unwrap()}
      describeSent={({ channel, email }) => t(`auth.code.sent.${channel}`, { email })}
    >
      {(email) => (
        <CodeForm
          autoFocus
          submitLabel={t('auth.signIn')}
          onSubmit={(code) => enter(signInByCode({ email, code }))}
        />
      )}
    </CodeJourney>
  );
}
