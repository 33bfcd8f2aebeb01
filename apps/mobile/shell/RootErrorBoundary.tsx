import adhesiveBandage from '@iconify-icons/fluent-emoji-flat/adhesive-bandage';
import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';

import { Button } from '@/shared/components/Button';
import { EmptyStateView } from '@/shared/components/EmptyStateView';
import { Screen } from '@/shared/components/Screen';
import { ScreenScrollView } from '@/shared/components/ScreenScrollView';
import { deleteStoredCache } from '@/shared/lib/query/cachePersistence';

type RootErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;

/** Reports a rendering error and offers to start the app again. */
export class RootErrorBoundary extends Component<RootErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    // An error during startup would otherwise stay behind the splash screen.
    SplashScreen.hide();
    this.props.onError(error);
  }

  private readonly restartApp = (): void => {
    // A stored response may be what failed to render, and would fail again.
    void deleteStoredCache().finally(() => this.setState({ hasError: false }));
  };

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScreenScrollView>
          <EmptyStateView
            illustration={adhesiveBandage}
            tone="amber"
            title="Something went wrong"
            message="Your list and the allergens you avoid are still saved."
          >
            <Button label="Restart ShelfLight" onPress={this.restartApp} />
          </EmptyStateView>
        </ScreenScrollView>
      </Screen>
    );
  }
}
