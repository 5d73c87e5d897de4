import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, Button, HeroScreen } from '@/components/ui';
import type { Submission } from '@/domain/verification';
import { useCompanyLine } from '@/hooks/useCompanyLine';
import { useFormat } from '@/hooks/useFormat';
import { useAccount, useProfile } from '@/hooks/useMe';

import { ApplicationForm } from './ApplicationForm';
import { DocumentThumbnail } from './DocumentThumbnail';
import { EmailStep } from './EmailStep';
import { JoiningProgress } from './JoiningProgress';
import { LatestSubmission } from './LatestSubmission';
import { ReviewStep } from './ReviewStep';
import { StatusRow } from './StatusRow';
import { Step } from './Step';
import { WayOut } from './WayOut';

function DocumentStep({ latest }: { latest?: Submission }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { emailConfirmed } = useAccount();
  const { verificationStatus, companyName } = useProfile();
  const icon = 'document-text-outline';

  if (verificationStatus === 'approved' || latest?.status === 'pending') {
    if (!latest?.fileUrl) return null;
    const title = t('joining.verification.sent');
    return (
      <Step state="done" icon={icon} title={title} detail={format.date(latest.submittedAt)}>
        <DocumentThumbnail
          fileUrl={latest.fileUrl}
          companyName={companyName}
          width="100%"
          height={140}
        />
      </Step>
    );
  }

  const isRetry = verificationStatus === 'rejected';
  return (
    <Step
      state={emailConfirmed ? 'current' : 'ahead'}
      icon={icon}
      title={t(isRetry ? 'joining.verification.sendAgain' : 'joining.verification.send')}
      detail={t('joining.verification.sendHelp', { companyName })}
    >
      {emailConfirmed && <ApplicationForm kind="business" earlier={latest} />}
    </Step>
  );
}

export function VerificationScreen() {
  const { t } = useTranslation();
  const companyLine = useCompanyLine();
  const navigation = useNavigation();
  const { subscription } = useAccount();
  const isPaid = !!subscription?.active;
  const profile = useProfile();
  const { verificationStatus: status, companyName } = profile;

  return (
    <HeroScreen
      compact
      icon={status === 'approved' ? 'shield-checkmark' : 'shield-outline'}
      title={t('joining.verification.title')}
      subtitle={t(`joining.verification.subtitle.${status}`)}
      back={isPaid || navigation.canGoBack() ? '/account' : undefined}
      heroContent={!subscription && <JoiningProgress step="verification" />}
    >
      <StatusRow
        leading={<Avatar name={companyName} />}
        title={companyName}
        detail={companyLine(profile)}
        status={status}
        onPress={() => router.push('/account/company')}
      />
      {status === 'rejected' && (
        <Banner tone="danger" title={t('joining.reviewerSaid')} message={profile.rejectionReason} />
      )}
      {status === 'approved' && !isPaid && (
        <Button
          label={t('joining.verification.toPlans')}
          onPress={() => router.dismissTo('/paywall')}
        />
      )}
      <EmailStep />
      <LatestSubmission kind="business">
        {(latest) => (
          <>
            <DocumentStep latest={latest} />
            <ReviewStep approved={status === 'approved'} latest={latest} />
          </>
        )}
      </LatestSubmission>
      {!isPaid && <WayOut />}
    </HeroScreen>
  );
}
