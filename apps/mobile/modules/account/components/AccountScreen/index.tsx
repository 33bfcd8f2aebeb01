import wavingHand from '@iconify-icons/fluent-emoji-flat/waving-hand';

import { SessionExpiredNotice } from '@/modules/session/components/SessionExpiredNotice';
import { SignInPrompt } from '@/modules/session/components/SignInPrompt';
import { useCurrentUser } from '@/modules/session/stores/sessionStore';
import { Screen } from '@/shared/components/Screen';
import { ScreenScrollView } from '@/shared/components/ScreenScrollView';
import { TabScreenTitle } from '@/shared/components/TabScreenTitle';

import { AccountDeletionButton } from './AccountDeletionButton';
import { AccountLinks } from './AccountLinks';
import { DefaultExclusionsCard } from './DefaultExclusionsCard';
import { IdentityCard } from './IdentityCard';
import { SignOutButton } from './SignOutButton';

export function AccountScreen() {
  const user = useCurrentUser();

  return (
    <Screen>
      <TabScreenTitle title="Profile" />
      {user ? (
        <ScreenScrollView key={user.id}>
          <SessionExpiredNotice />
          <IdentityCard user={user} />
          <DefaultExclusionsCard />
          <AccountLinks user={user} />
          <SignOutButton userId={user.id} />
          <AccountDeletionButton userId={user.id} />
        </ScreenScrollView>
      ) : (
        <ScreenScrollView>
          <SignInPrompt
            illustration={wavingHand}
            title="Make ShelfLight yours"
            message="Tell us once what you avoid, and we’ll leave it out of every search and swap."
          />
          <AccountLinks user={null} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
