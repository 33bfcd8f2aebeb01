import KeyRound from 'lucide-react-native/icons/key-round';

import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';

import { requestSignIn } from '../lib/signInRequest';
import { useSessionStore } from '../stores/sessionStore';

/** Renders nothing unless the account on this device needs to sign in again. */
export function SessionExpiredNotice() {
  const hasExpired = useSessionStore(({ user, token }) => user !== null && token === null);
  if (!hasExpired) return null;

  return (
    <Notice
      tone="amber"
      icon={KeyRound}
      title="Your session expired"
      message="Sign in again to stay in sync."
    >
      <Button label="Sign in" variant="text" size="small" onPress={() => void requestSignIn()} />
    </Notice>
  );
}
