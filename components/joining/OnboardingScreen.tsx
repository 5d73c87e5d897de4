import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSaveProfileMutation } from '@/api/endpoints/account';
import { Banner, Button, HeroScreen, useLeaveGuard } from '@/components/ui';
import type { CompanyType } from '@/domain/member';
import { profileSchema } from '@/domain/profile';
import { useForm } from '@/hooks/useForm';
import { useAccount } from '@/hooks/useMe';

import { JoiningProgress } from './JoiningProgress';
import {
  CompanyNameField,
  CompanyTypeField,
  CountryField,
  DisplayNameField,
  PhoneField,
} from './ProfileFields';
import { WayOut } from './WayOut';

const BLANK = {
  displayName: '',
  companyName: '',
  companyType: null as CompanyType | null,
  country: null as string | null,
  phone: '',
};

function OnboardingForm() {
  const { t } = useTranslation();
  const [saveProfile] = useSaveProfileMutation();
  const form = useForm({
    initialValues: BLANK,
    schema: profileSchema,
    onSubmit: (profile) => saveProfile(profile).unwrap(),
  });
  const { leaveSheet } = useLeaveGuard(form.dirty);

  return (
    <HeroScreen
      compact
      icon="business-outline"
      title={t('joining.onboarding.title')}
      subtitle={t('joining.onboarding.subtitle')}
      heroContent={<JoiningProgress step="company" />}
    >
      <DisplayNameField large {...form.field('displayName')} />
      <CompanyNameField large {...form.field('companyName')} />
      <CompanyTypeField {...form.field('companyType')} />
      <CountryField large {...form.field('country')} />
      <PhoneField large country={form.values.country} {...form.field('phone')} />
      <Banner tone="danger" message={form.failure?.message} />
      <Button label={t('joining.continue')} busy={form.isSubmitting} onPress={form.submit} />
      <WayOut />
      {leaveSheet}
    </HeroScreen>
  );
}

export function OnboardingScreen() {
  return useAccount().profile ? <Redirect href="/" /> : <OnboardingForm />;
}
