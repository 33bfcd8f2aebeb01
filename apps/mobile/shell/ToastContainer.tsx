import { ToastPosition, Toasts } from '@backpackapp-io/react-native-toast';

import { colorTokens, fontTokens, radiusTokens } from '@/shared/constants/tokens';

/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 76;

const TOAST_STYLE = {
  pressable: { backgroundColor: colorTokens.ink.primary, borderRadius: radiusTokens.card },
  view: { gap: 6, paddingVertical: 8 },
  text: { color: colorTokens.ink.inverse, fontFamily: fontTokens['sans-semibold'] },
};

export function ToastContainer() {
  return (
    <Toasts
      preventScreenReaderFromHiding
      globalLimit={1}
      defaultPosition={ToastPosition.BOTTOM}
      extraInsets={{ bottom: BOTTOM_OFFSET }}
      defaultStyle={TOAST_STYLE}
    />
  );
}
