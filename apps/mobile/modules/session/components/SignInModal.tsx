import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { LoadingIndicator } from '@/shared/components/LoadingIndicator';
import { Logo } from '@/shared/components/Logo';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useBottomInset } from '@/shared/hooks/useBottomInset';
import { navigateBack } from '@/shared/lib/navigateBack';
import {
  usePlatformServices,
  type CredentialRequest,
} from '@/shared/lib/platform/platformServices';

import { getSignInErrorMessage, useSignIn } from '../hooks/useSignIn';
import { resolveSignInRequests } from '../lib/signInRequest';
import { MemberBenefitsCard } from './MemberBenefitsCard';

export function SignInModal() {
  const { SignInButton } = usePlatformServices();
  const paddingBottom = useBottomInset();
  const signIn = useSignIn();

  useEffect(() => resolveSignInRequests, []);

  function startSignIn(requestCredential: CredentialRequest): void {
    signIn.mutate(requestCredential, {
      onSuccess: (user) => {
        if (user) navigateBack();
      },
    });
  }

  return (
    <Screen>
      <IconButton
        icon={X}
        iconSize={24}
        accessibilityLabel="Close"
        className="mr-2 self-end"
        onPress={navigateBack}
      />
      <ScrollView contentContainerClassName="grow px-7 pb-4">
        <View className="max-h-14 grow" />
        <View className="items-center gap-2.5 pb-7">
          <Logo size={88} />
          <AppText variant="title" className="mt-3.5 text-center">
            Sign in to ShelfLight
          </AppText>
          <AppText color="secondary" className="text-center">
            {'Searching is always open to guests.\nAn account adds a little more.'}
          </AppText>
        </View>
        <MemberBenefitsCard />
      </ScrollView>
      <View className="gap-stack px-gutter pt-2" style={{ paddingBottom }}>
        {signIn.error && (
          <Notice tone="red" icon={CircleAlert} title={getSignInErrorMessage(signIn.error)} />
        )}
        {signIn.isPending ? <LoadingIndicator /> : <SignInButton onPress={startSignIn} />}
      </View>
    </Screen>
  );
}
