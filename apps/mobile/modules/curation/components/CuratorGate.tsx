import locked from '@iconify-icons/fluent-emoji-flat/locked';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SignInPrompt } from '@/modules/session/components/SignInPrompt';
import { useCurrentUser } from '@/modules/session/stores/sessionStore';
import { Button } from '@/shared/components/Button';
import { EmptyStateView } from '@/shared/components/EmptyStateView';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { ScreenScrollView } from '@/shared/components/ScreenScrollView';

const TITLE = 'This page is for curators';

/** Renders a curator's screen, or an explanation for anyone else who follows a link to it. */
export function CuratorGate({ children }: { children: (curatorId: string) => ReactNode }) {
  const user = useCurrentUser();
  if (user?.role === 'curator') return <Screen>{children(user.id)}</Screen>;

  return (
    <Screen>
      <NavigationHeader />
      <ScreenScrollView>
        {user ? (
          <EmptyStateView
            illustration={locked}
            title={TITLE}
            message="Curators are the ShelfLight staff who add and correct products. If a food is missing, you can ask them to add it."
          >
            <Button label="Request a product" onPress={() => router.replace('/requests/new')} />
          </EmptyStateView>
        ) : (
          <SignInPrompt
            illustration={locked}
            title={TITLE}
            message="Sign in with your curator account to review requests and edit products."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
