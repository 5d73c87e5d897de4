import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWithdrawOfferMutation } from '@/api/endpoints/offers';
import { asFailure } from '@/api/failure';
import { OfferBadge, OfferTerms } from '@/components/finder/OfferTerms';
import { Button, Card, Divider, Row, Text, useConfirm } from '@/components/ui';
import { responseMoves } from '@/domain/finder/lifecycle';
import type { Offer, Requirement } from '@/domain/finder/types';
import { toast } from '@/utils/toast';

/** The seller's own response, and what has become of it. */
export function SentOffer({ offer, requirement }: { offer: Offer; requirement: Requirement }) {
  const { t } = useTranslation();
  const { confirm, confirmSheet } = useConfirm();
  const [withdrawOffer, { isLoading }] = useWithdrawOfferMutation();
  const canWithdraw = responseMoves(requirement.status, offer.status).includes('withdrawn');
  const outcome = offer.status === 'sent' && !canWithdraw ? 'passedOver' : offer.status;

  async function withdraw() {
    const agreed = await confirm({
      title: t('finder.withdraw.question'),
      message: t('finder.withdraw.consequence'),
      confirmLabel: t('finder.withdraw.action'),
      destructive: true,
    });
    if (!agreed) return;
    const { error } = await withdrawOffer(offer.id);
    if (error) toast(asFailure(error).message, 'error');
  }

  return (
    <Card>
      <View>
        <Row spread>
          <Text variant="section" role="heading" aria-level={2}>
            {t('finder.incoming.yourResponse')}
          </Text>
          <View>
            <OfferBadge status={offer.status} />
          </View>
        </Row>
        <Text variant="caption" colour="secondary">
          {t(`finder.incoming.outcome.${outcome}`)}
        </Text>
      </View>
      <Divider />
      <OfferTerms offer={offer} requirement={requirement} />
      {!!offer.threadId && (
        <Button
          compact
          icon="chatbubble"
          variant={offer.status === 'accepted' ? 'filled' : 'tinted'}
          label={t('finder.offer.openConversation')}
          onPress={() => router.push(`/chat/${offer.threadId}`)}
        />
      )}
      {canWithdraw && (
        <Button
          compact
          needsConnection
          variant="tinted"
          tone="danger"
          label={t('finder.withdraw.action')}
          busy={isLoading}
          onPress={withdraw}
        />
      )}
      {confirmSheet}
    </Card>
  );
}
