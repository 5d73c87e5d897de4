import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRespondMutation } from '@/api/endpoints/offers';
import { BudgetBadge } from '@/components/finder/OfferTerms';
import { RequirementBrief } from '@/components/finder/RequirementCard';
import {
  Banner,
  Button,
  Card,
  CurrencyField,
  FieldRow,
  FormCard,
  FormScroller,
  goBack,
  Row,
  Screen,
  Text,
  TextField,
  useLeaveGuard,
} from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { isWithinBudget } from '@/domain/finder/comparing';
import { offerSchema, type OfferInput } from '@/domain/finder/schema';
import type { IncomingRequirement, Offer } from '@/domain/finder/types';
import type { Listing } from '@/domain/listing';
import { MAX_AMOUNT, pricePerCarat } from '@/domain/money';
import { MAX_CARAT } from '@/domain/vocabulary';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/hooks/useStoneText';
import { themedStyles } from '@/hooks/useTheme';
import { toast } from '@/utils/toast';

import { respondLabel } from './labels';
import { StoneChoice } from './StoneChoice';

interface OfferFormProps {
  requirement: IncomingRequirement;
  picked?: Listing;
}

/** The price as it was understood, and as the buyer will see it. */
function Quote({
  requirement,
  ...quote
}: Pick<Offer, 'price' | 'carat' | 'currency'> & OfferFormProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { price, carat, currency } = quote;
  if (!price || price > MAX_AMOUNT) return null;
  const perCarat = carat && carat <= MAX_CARAT ? pricePerCarat(price, carat, currency) : null;
  return (
    <Row spread wrap style={styles.quote}>
      <View>
        <Text variant="title" colour="brand">
          {format.money(price, currency)}
        </Text>
        <Text variant="caption" colour="secondary">
          {dotted(t('finder.offer.total'), !!perCarat && format.perCarat(perCarat, currency))}
        </Text>
      </View>
      <View>
        <BudgetBadge within={isWithinBudget(quote, requirement)} />
      </View>
    </Row>
  );
}

export function OfferForm({ requirement, picked }: OfferFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [respond] = useRespondMutation();
  const { id, response } = requirement;
  const [stone, setStone] = useState(picked ?? response?.listing ?? null);
  const requirementPage = `/seller/incoming/${id}` as const;
  const isEdit = response?.status === 'sent';

  // A price on request is the seller's secret, so it is never filled in for them.
  const askingFor = ({ price, priceOnRequest, currency }: Listing) => ({
    offeredPrice: priceOnRequest ? '' : format.toField(price),
    currency,
  });

  async function submit(offer: OfferInput): Promise<void> {
    await respond({ ...offer, requirementId: id }).unwrap();
    allowLeaving();
    toast(t(isEdit ? 'finder.respond.updated' : 'finder.respond.sent'));
    goBack(requirementPage);
  }

  const form = useForm({
    initialValues: {
      listingId: stone?.id ?? null,
      offeredPrice: format.toField(response?.price),
      currency: response?.currency ?? requirement.currency,
      carat: response?.listingId ? '' : format.toField(response?.carat),
      note: response?.note ?? '',
      ...(picked && picked.id !== response?.listingId && askingFor(picked)),
    },
    schema: offerSchema,
    toInput: (values) => ({
      ...values,
      offeredPrice: format.fromField(values.offeredPrice),
      carat: values.listingId ? null : format.fromField(values.carat),
    }),
    onSubmit: submit,
  });
  const { leaveSheet, allowLeaving } = useLeaveGuard(form.dirty);

  function choose(chosen: Listing | null) {
    if (chosen?.id === stone?.id) return;
    setStone(chosen);
    const price = chosen ? askingFor(chosen) : { offeredPrice: '' };
    void form.setValues({ ...form.values, ...price, listingId: chosen?.id ?? null });
  }

  return (
    <Screen
      title={t(respondLabel(requirement))}
      back={requirementPage}
      scroll={false}
      footer={
        <>
          <Banner
            tone="danger"
            message={form.failure?.fields?.listingId ?? form.failure?.message}
          />
          <Button
            label={t(isEdit ? 'finder.respond.update' : 'finder.respond.send')}
            tone="orange"
            needsConnection
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <FormScroller
        faults={Object.keys(form.errors)}
        attempts={form.isSubmitting ? 0 : form.submitCount}
        frozen={form.isSubmitting}
      >
        <Card>
          <RequirementBrief requirement={requirement} />
        </Card>
        <StoneChoice requirementId={id} value={stone} onChange={choose} />
        <FormCard icon="pricetag" title={t('finder.respond.yourOffer')}>
          <FieldRow names={['offeredPrice', 'carat', 'note']} least={110}>
            <TextField
              label={t('stone.fields.price')}
              inputMode="decimal"
              placeholder={
                stone?.priceOnRequest ? t('common.onRequest') : format.toField(stone?.price)
              }
              {...form.field('offeredPrice')}
            />
            <CurrencyField {...form.field('currency')} />
          </FieldRow>
          {!stone && (
            <TextField
              optional
              label={t('finder.respond.weight')}
              inputMode="decimal"
              suffix={t('common.caratUnit')}
              {...form.field('carat')}
            />
          )}
          <Quote
            requirement={requirement}
            price={format.fromField(form.values.offeredPrice)}
            carat={stone?.carat ?? format.fromField(form.values.carat)}
            currency={form.values.currency}
          />
          <TextField
            optional
            multiline
            label={t('finder.respond.note')}
            placeholder={t('finder.respond.notePlaceholder')}
            {...form.field('note')}
          />
        </FormCard>
      </FormScroller>
      {leaveSheet}
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  quote: { padding: SPACE.between, borderRadius: RADIUS.input, backgroundColor: colours.brandTint },
}));
