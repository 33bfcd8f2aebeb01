import { toast } from '@backpackapp-io/react-native-toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { colorTokens } from '@/shared/constants/tokens';
import { playErrorHaptic, playSuccessHaptic } from '@/shared/lib/haptics';

const SUCCESS_DURATION_MS = 2_500;
const ERROR_DURATION_MS = 5_000;

function presentToast(message: string, duration: number, icon: ReactElement): void {
  // `accessabilityMessage` is the library's spelling. Screen readers announce it.
  toast(message, { accessabilityMessage: message, duration, icon });
}

export function showToast(message: string): void {
  playSuccessHaptic();
  presentToast(
    message,
    SUCCESS_DURATION_MS,
    <CircleCheck size={20} color={colorTokens.brand.accent} />,
  );
}

export function showErrorToast(message: string): void {
  playErrorHaptic();
  presentToast(message, ERROR_DURATION_MS, <CircleAlert size={20} color={colorTokens.red.line} />);
}
