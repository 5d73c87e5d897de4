import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDecideOfferMutation, useDiscussOfferMutation } from '@/api/endpoints/offers';
import { asFailure } from '@/api/failure';
import { Badge, Button, Card, Divider, Row, type useConfirm } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { stands } from '@/domain/finder/comparing';
import { responseMoves, type Decision } from '@/domain/finder/lifecycle';
import type { Offer, Requirement } from '@/domain/finder/types';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { toast } from '@/utils/toast';

import { CompanyRow } from '../CompanyRow';
import { OfferBadge, OfferTerms } from '../OfferTerms';

interface ReceivedOfferProps {
  offer: Offer;
  requirement: Requirement;
  isLowest: boolean;
  /** The list's own, so that a question outlasts a change in the order of the cards. */
  confirm: ReturnType<typeof useConfirm>['confirm'];
}

function openConversation({ data, error }: { data?: Offer; error?: unknown }) {
  if (data) router.push(`/chat/${data.threadId}`);
  else toast(asFailure(error).message, 'error');
}

export function ReceivedOffer({ offer, requirement, isLowest, confirm }: ReceivedOfferProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const [decideOffer, deciding] = useDecideOfferMutation();
  const [discuss, discussing] = useDiscussOfferMutation();
  const { id, version, seller, status, price, currency } = offer;
  const changedAt = format.moment(offer.updatedAt);

  // It holds the version on screen at the press, so a change during the question is refused.
  async function decide(decision: Decision) {
    const agreed = await confirm({
      title: t(`finder.decide.${decision}.question`),
      message: t(`finder.decide.${decision}.consequence`, {
        name: seller.companyName,
        price: price ? format.money(price, currency) : t('common.onRequest'),
      }),
      confirmLabel: t(`finder.decide.${decision}.confirm`),
      destructive: decision === 'declined',
    });
    if (!agreed) return;
    const outcome = await decideOffer({ id, decision, version });
    if (decision === 'accepted') openConversation(outcome);
    else if (outcome.error) toast(asFailure(outcome.error).message, 'error');
  }

  const deciderFor = (decision: Decision) => ({
    label: t(`finder.decide.${decision}.action`),
    busy: deciding.isLoading && deciding.originalArgs?.decision === decision,
    disabled: deciding.isLoading || !online,
    onPress: () => decide(decision),
    style: styles.grow,
  });

  return (
    <Card style={styles.grow}>
      <CompanyRow
        company={seller}
        when={
          status === 'sent' && version > 1
            ? t('finder.offer.revised', { when: changedAt })
            : changedAt
        }
      />
      <Divider />
      <OfferTerms offer={offer} requirement={requirement}>
        {isLowest && <Badge tone="brand" label={t('finder.offer.lowest')} />}
        {status !== 'sent' && <OfferBadge status={status} />}
      </OfferTerms>
      {stands(offer) && (
        <Row wrap style={styles.buttons}>
          <Button
            compact
            variant="tinted"
            label={t(
              status === 'accepted' ? 'finder.offer.openConversation' : 'finder.decide.message',
            )}
            busy={discussing.isLoading}
            disabled={!online && !offer.threadId}
            onPress={async () =>
              openConversation(offer.threadId ? { data: offer } : await discuss(id))
            }
            style={styles.grow}
          />
          {responseMoves(requirement.status, status).includes('accepted') && (
            <>
              <Button compact variant="tinted" tone="danger" {...deciderFor('declined')} />
              <Button compact {...deciderFor('accepted')} />
            </>
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { rowGap: SPACE.small, marginTop: 'auto' },
  grow: { flexGrow: 1 },
});
