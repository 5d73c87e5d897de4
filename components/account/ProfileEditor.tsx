import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditProfileMutation } from '@/api/endpoints/account';
import { FormFailure } from '@/components/auth/FormFailure';
import { Button, goBack, Screen, useLeaveGuard } from '@/components/ui';
import type { CompanyType, Profile } from '@/domain/member';
import { formatPhone } from '@/domain/phone';
import { isSameIdentity, profileSchema } from '@/domain/profile';
import { useForm, type Form } from '@/hooks/useForm';
import { useProfile } from '@/hooks/useMe';
import { toast } from '@/utils/toast';

const valuesOf = (profile: Profile) => ({
  ...profile,
  companyType: profile.companyType as CompanyType | null,
  country: profile.country as string | null,
  phone: formatPhone(profile.phone),
  fileUrl: '',
});

export type ProfileForm = Form<ReturnType<typeof valuesOf>>;

/** The frame of a page that edits part of the profile. */
export function ProfileEditor({
  title,
  children,
}: {
  title: string;
  children(form: ProfileForm): ReactNode;
}) {
  const { t } = useTranslation();
  const [editProfile] = useEditProfileMutation();
  const [initialValues] = useState(valuesOf(useProfile()));
  const form: ProfileForm = useForm({
    initialValues,
    schema: profileSchema,
    async onSubmit(input, values) {
      // Only what was edited is sent, so that this page cannot undo a change made elsewhere.
      const names = Object.keys(input) as (keyof typeof input)[];
      const edited = names.filter((name) => values[name] !== initialValues[name]);
      const changes = Object.fromEntries(edited.map((name) => [name, input[name]]));
      const saved = await editProfile(changes).unwrap();
      const isHeld = !isSameIdentity(saved, { ...saved, ...changes });
      toast(t(isHeld ? 'joining.application.sent' : 'account.saved'));
      allowLeaving();
      goBack('/account');
    },
  });
  const { leaveSheet, allowLeaving } = useLeaveGuard(form.dirty);

  return (
    <Screen
      title={title}
      back="/account"
      footer={
        <>
          <FormFailure form={form} />
          <Button
            needsConnection
            label={t('common.save')}
            disabled={!form.dirty}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {children(form)}
      {leaveSheet}
    </Screen>
  );
}
