import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePostRequirementMutation } from '@/api/endpoints/finder';
import { asFailure } from '@/api/failure';
import { Banner, Button, FormScroller, Screen, useLeaveGuard } from '@/components/ui';
import { requirementSchema } from '@/domain/finder/schema';
import type { RequirementFields } from '@/domain/finder/types';
import { check } from '@/domain/validation';
import type { Species } from '@/domain/vocabulary';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { toast } from '@/utils/toast';

import { LiveCount } from './LiveCount';
import { Preview } from './Preview';
import { StoneFields } from './StoneFields';
import { TermsFields } from './TermsFields';
import { startingValues, today, withNumbers } from './values';

interface RequirementFormProps {
  given: Partial<RequirementFields>;
  /** Says where the given values came from. */
  intro: string | null;
  searchedSpecies?: Species[];
}

export function RequirementForm({ given, intro, searchedSpecies = [] }: RequirementFormProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [post] = usePostRequirementMutation();
  // The same id goes with every try, so a retry after a timeout cannot post twice.
  const [id, setId] = useState(randomUUID);

  async function submit(fields: RequirementFields): Promise<void> {
    const { error } = await post({ ...fields, id, timeZone: getCalendars()[0].timeZone ?? 'UTC' });
    if (asFailure(error).code === 'already_posted') setId(randomUUID());
    if (error) throw error;
    allowLeaving();
    toast(t('finder.form.posted'));
    router.replace(`/finder/${id}`);
  }

  const schema = requirementSchema(today());
  const form = useForm({
    initialValues: startingValues(given, format),
    schema,
    toInput: (values) => withNumbers(values, format),
    onSubmit: submit,
  });
  const { leaveSheet, allowLeaving } = useLeaveGuard(form.dirty);
  const checked = check(schema, withNumbers(form.values, format));

  return (
    <Screen
      title={t('finder.form.title')}
      back="/finder"
      scroll={false}
      footer={
        <>
          {form.failure ? (
            <Banner tone="danger" message={form.failure.message} />
          ) : (
            <LiveCount values={form.values} />
          )}
          <Button
            label={t('finder.form.post')}
            tone="orange"
            needsConnection
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <FormScroller
        faults={checked.ok ? [] : Object.keys(checked.problems)}
        attempts={form.submitCount}
        frozen={form.isSubmitting}
      >
        <Banner message={intro} />
        <StoneFields form={form} searchedSpecies={searchedSpecies} />
        <TermsFields form={form} />
        {checked.ok && <Preview fields={checked.value} />}
      </FormScroller>
      {leaveSheet}
    </Screen>
  );
}
