import type { RefusalBody } from '@/domain/wire';
import { i18n } from '@/utils/i18n';

/** Why a call failed, ready to show. `status` is null when no answer came. */
export interface Failure extends RefusalBody {
  status: number | null;
}

function isFailure(error: unknown): error is Failure {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

/** Anything caught, in a form fit to show to a member. */
export function asFailure(error: unknown): Failure {
  return isFailure(error)
    ? error
    : { status: null, code: 'unexpected', message: i18n.t('common.failure.unexpected') };
}
