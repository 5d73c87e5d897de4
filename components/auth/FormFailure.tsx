import type { Failure } from '@/api/failure';
import { Banner } from '@/components/ui';

/** Why a short form was not taken, unless one of its fields already says so. */
export function FormFailure({ form }: { form: { failure?: Failure; values: object } }) {
  const { failure, values } = form;
  const isOnField = Object.keys(failure?.fields ?? {}).some((name) => name in values);
  return <Banner tone="danger" message={isOnField ? null : failure?.message} />;
}
