import { toast } from '@backpackapp-io/react-native-toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { colorTokens } from '@/shared/constants/tokens';
import { playErrorHaptic, playSuccessHaptic } from '@/shared/lib/haptics';

const SUCCESS_DURATION_MS = 2_500;
const ERROR_DURATION_MS = 5_000;

export function showToast(message: string): void {
  playSuccessHaptic();
  toast(message, {
    id: message,
    duration: SUCCESS_DURATION_MS,
    icon: <CircleCheck size={20} color={colorTokens.brand.accent} />,
  });
}

export function showErrorToast(message: string): void {
  playErrorHaptic();
  toast(message, {
    id: message,
    duration: ERROR_DURATION_MS,
    icon: <CircleAlert size={20} color={colorTokens.red.line} />,
  });
}
