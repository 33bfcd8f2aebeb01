import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { SignInPrompt } from '@/modules/session/components/SignInPrompt';
import { useCurrentUser } from '@/modules/session/stores/sessionStore';
import { LoadingIndicator } from '@/shared/components/LoadingIndicator';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { ScreenScrollView } from '@/shared/components/ScreenScrollView';

import { useOwnReview } from '../../hooks/useOwnReview';
import { ReviewForm } from './ReviewForm';

/** Waits for the user's existing review only once, since unmounting the form would clear it. */
function ReviewFormLoader({ productId }: { productId: string }) {
  const { data: ownReview = null, isLoading } = useOwnReview(productId);
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && !isLoading) setHasLoaded(true);

  if (!hasLoaded) return <LoadingIndicator />;
  return <ReviewForm productId={productId} initialReview={ownReview} />;
}

export function WriteReviewScreen() {
  const { id: productId } = useLocalSearchParams<{ id: string }>();
  const user = useCurrentUser();
  const { data: ownReview } = useOwnReview(productId);

  return (
    <Screen>
      <NavigationHeader title={ownReview ? 'Edit review' : 'Write review'} />
      {user ? (
        <ReviewFormLoader productId={productId} />
      ) : (
        <ScreenScrollView>
          <SignInPrompt
            illustration={glowingStar}
            title="Sign in to write a review"
            message="Your review helps other shoppers find good food."
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
