import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWithdrawChangeMutation } from '@/api/endpoints/verifications';
import { asFailure } from '@/api/failure';
import { DocumentField } from '@/components/joining/DocumentField';
import { LatestSubmission } from '@/components/joining/LatestSubmission';
import {
  CompanyNameField,
  CompanyTypeField,
  CountryField,
} from '@/components/joining/ProfileFields';
import { Banner, Button, Card } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { Submission } from '@/domain/verification';
import { useProfile } from '@/hooks/useMe';
import { useVocabulary } from '@/hooks/useVocabulary';
import { toast } from '@/utils/toast';

import { ProfileEditor, type ProfileForm } from './ProfileEditor';

function ChangeStatus({ change }: { change: Submission }) {
  const { t } = useTranslation();
  const { country } = useVocabulary();
  const [withdrawChange, { isLoading }] = useWithdrawChangeMutation();
  const identity = `${change.companyName}, ${country(change.country)}`;

  async function withdraw() {
    const { error } = await withdrawChange(change.id);
    if (error) toast(asFailure(error).message, 'error');
  }

  if (change.status === 'approved') return null;
  if (change.status === 'rejected') {
    const title = t('account.company.rejected', { identity });
    return <Banner tone="danger" title={title} message={change.reason} />;
  }
  return (
    <Banner
      tone="warning"
      icon="time"
      title={t('account.company.waiting', { identity })}
      message={t('account.company.waitingHelp')}
    >
      <Button
        compact
        variant="plain"
        label={t('account.company.withdraw')}
        busy={isLoading}
        onPress={withdraw}
        style={styles.withdraw}
      />
    </Banner>
  );
}

function ChangeEvidence({ form }: { form: ProfileForm }) {
  const { t } = useTranslation();
  const { values, initialValues } = form;
  const isChanged =
    values.companyName.trim() !== initialValues.companyName ||
    values.country !== initialValues.country;
  return (
    <>
      <Banner icon="shield-checkmark" message={t('account.company.reviewed')} />
      {/* Hidden, not removed, so that a chosen photo outlasts retyping the name. */}
      <View style={!isChanged && styles.hidden}>
        <DocumentField
          title={t('account.company.document')}
          help={t('account.company.documentHelp')}
          {...form.field('fileUrl')}
        />
      </View>
    </>
  );
}

export function CompanyScreen() {
  const { t } = useTranslation();
  const isVerified = useProfile().verificationStatus === 'approved';
  return (
    <ProfileEditor title={t('account.company.title')}>
      {(form) => (
        <LatestSubmission kind="change">
          {(change) => (
            <>
              {change && <ChangeStatus change={change} />}
              <Card>
                <CompanyNameField {...form.field('companyName')} />
                <CountryField {...form.field('country')} />
                <CompanyTypeField {...form.field('companyType')} />
              </Card>
              {isVerified && <ChangeEvidence form={form} />}
            </>
          )}
        </LatestSubmission>
      )}
    </ProfileEditor>
  );
}

const styles = StyleSheet.create({
  withdraw: { alignSelf: 'flex-start', marginLeft: -SPACE.tight },
  hidden: { display: 'none' },
});
