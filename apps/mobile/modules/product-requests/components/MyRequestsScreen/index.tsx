import cameraWithFlash from '@iconify-icons/fluent-emoji-flat/camera-with-flash';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { SessionExpiredNotice } from '@/modules/session/components/SessionExpiredNotice';
import { SignInPrompt } from '@/modules/session/components/SignInPrompt';
import { useCurrentUser, useHasActiveSession } from '@/modules/session/stores/sessionStore';
import { Button } from '@/shared/components/Button';
import { EmptyStateView } from '@/shared/components/EmptyStateView';
import { IconButton } from '@/shared/components/IconButton';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { QueryList } from '@/shared/components/QueryList';
import { Screen } from '@/shared/components/Screen';
import { ScreenScrollView } from '@/shared/components/ScreenScrollView';

import { useOwnRequests } from '../../hooks/useOwnRequests';
import { OwnRequestCard } from './OwnRequestCard';

function openNewRequest() {
  router.push('/requests/new');
}

function OwnRequestList({ userId }: { userId: string }) {
  const query = useOwnRequests(userId);
  const hasActiveSession = useHasActiveSession();

  return (
    <QueryList
      query={query}
      items={query.data}
      getItemKey={(request) => request.id}
      renderItem={(request) => <OwnRequestCard request={request} />}
      header={hasActiveSession ? null : <SessionExpiredNotice />}
      emptyState={
        <EmptyStateView
          illustration={cameraWithFlash}
          title="No requests yet"
          message="Can’t find a food? Send us photos of the pack, and follow its progress here."
        >
          <Button label="Request a product" icon={Plus} onPress={openNewRequest} />
        </EmptyStateView>
      }
    />
  );
}

export function MyRequestsScreen() {
  const user = useCurrentUser();

  return (
    <Screen>
      <NavigationHeader title="My requests">
        {user && (
          <IconButton icon={Plus} accessibilityLabel="New request" onPress={openNewRequest} />
        )}
      </NavigationHeader>
      {user ? (
        <OwnRequestList userId={user.id} />
      ) : (
        <ScreenScrollView>
          <SignInPrompt
            illustration={cameraWithFlash}
            title="Sign in to see your requests"
            message="Ask us to add a missing food, and follow its progress here."
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
