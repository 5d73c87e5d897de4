import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { emailTyped, signedIn } from '@/store/session';

/** What the sign-in screens share: the address typed so far, and the way in. */
export function useGuestSession() {
  const dispatch = useAppDispatch();
  return {
    typedEmail: useAppSelector((state) => state.session.typedEmail),
    keepEmail: (email: string) => dispatch(emailTyped(email)),
    enter: async (call: { unwrap(): Promise<{ token: string }> }) =>
      dispatch(signedIn(await call.unwrap())),
  };
}
