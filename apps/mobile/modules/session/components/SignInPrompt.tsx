import { Button } from '@/shared/components/Button';
import { EmptyStateView } from '@/shared/components/EmptyStateView';
import type { IllustrationSource } from '@/shared/components/Illustration';

import { requestSignIn } from '../lib/signInRequest';

interface SignInPromptProps {
  illustration: IllustrationSource;
  title: string;
  message: string;
}

/** Replaces a member's content for a guest. Render it in a scroll view. */
export function SignInPrompt(props: SignInPromptProps) {
  return (
    <EmptyStateView {...props}>
      <Button label="Sign in" onPress={() => void requestSignIn()} />
    </EmptyStateView>
  );
}
