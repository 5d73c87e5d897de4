import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignInOptionsQuery } from '@/api/endpoints/auth';
import { OptionSheet, RowCard, Section, type IconName } from '@/components/ui';
import { LANGUAGES, type Language } from '@/domain/language';
import type { Me } from '@/domain/member';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { Option } from '@/hooks/useVocabulary';
import { preferencesChanged, type Preferences } from '@/store/preferences';

// Each in its own tongue, so that it can be found from any other.
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  zh: '简体中文',
  th: 'ไทย',
};

function PreferenceRow<Name extends keyof Preferences>({
  name,
  icon,
  options,
}: {
  name: Name;
  icon: IconName;
  options: Option<Preferences[Name]>[];
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const value = useAppSelector((state): Preferences[Name] => state.preferences[name]);
  const [open, setOpen] = useState(false);
  const title = t(`account.preferences.${name as keyof Preferences}`);
  return (
    <>
      <RowCard
        icon={icon}
        title={title}
        detail={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        title={title}
        options={options}
        selected={[value]}
        onChange={([chosen]) => dispatch(preferencesChanged({ [name]: chosen }))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function PreferenceRows({ me }: { me: Me }) {
  const { t } = useTranslation();
  const worded = <Value extends Preferences['appearance']>(value: Value) => ({
    value,
    label: t(`account.preferences.${value as Preferences['appearance']}`),
  });
  const languages = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
  return (
    <Section title={t('account.sections.preferences')}>
      <PreferenceRow
        name="language"
        icon="language-outline"
        options={[worded('system'), ...languages]}
      />
      <PreferenceRow
        name="appearance"
        icon="contrast-outline"
        options={[worded('system'), worded('light'), worded('dark')]}
      />
      {me.profile && (
        <RowCard
          icon="notifications-outline"
          title={t('account.notifications.title')}
          detail={t('account.notifications.detail')}
          onPress={() => router.push('/account/notifications')}
        />
      )}
    </Section>
  );
}

export function SecurityRows({ me: { hasPassword, profile } }: { me: Me }) {
  const { t } = useTranslation();
  const { data: options } = useSignInOptionsQuery();
  return (
    <Section title={t('account.sections.security')}>
      <RowCard
        icon="key-outline"
        title={t('account.password.title')}
        detail={t(hasPassword ? 'account.password.isSet' : 'account.password.notSet')}
        onPress={() => router.push('/account/password')}
      />
      {profile && options?.sms && (
        <RowCard
          icon="phone-portrait-outline"
          title={t('account.phone.title')}
          detail={t(
            profile.phoneConfirmed ? 'account.phone.confirmed' : 'account.phone.unconfirmed',
          )}
          onPress={() => router.push('/account/phone')}
        />
      )}
      {profile && (
        <RowCard
          icon="ban-outline"
          title={t('account.blocked.title')}
          detail={t('account.blocked.detail')}
          onPress={() => router.push('/account/blocked')}
        />
      )}
    </Section>
  );
}
