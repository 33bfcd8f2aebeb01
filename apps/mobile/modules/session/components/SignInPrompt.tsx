import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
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
    <EmptyState {...props}>
      <Button label="Sign in" onPress={() => void requestSignIn()} />
    </EmptyState>
  );
}
