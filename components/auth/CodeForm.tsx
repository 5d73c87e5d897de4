import { Button } from '@/components/ui';
import { codeSchema } from '@/domain/credentials';
import { useForm } from '@/hooks/useForm';

import { CodeField } from './CodeField';
import { FormFailure } from './FormFailure';

interface CodeFormProps {
  submitLabel: string;
  autoFocus?: boolean;
  onSubmit(code: string): Promise<unknown>;
}

/** Sends itself when the last digit is in. The button is for trying again. */
export function CodeForm({ submitLabel, autoFocus, onSubmit }: CodeFormProps) {
  const form = useForm({
    initialValues: { code: '' },
    schema: codeSchema,
    onSubmit: ({ code }) => onSubmit(code),
  });
  return (
    <>
      <CodeField autoFocus={autoFocus} onComplete={form.submit} {...form.field('code')} />
      <FormFailure form={form} />
      <Button label={submitLabel} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
