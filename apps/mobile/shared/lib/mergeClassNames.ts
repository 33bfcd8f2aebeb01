import { extendTailwindMerge } from 'tailwind-merge';

import { fontSizeTokens, radiusTokens, spacingTokens } from '@/shared/constants/tokens';

/** Joins class names; a later class replaces an earlier one that sets the same property. */
export const mergeClassNames = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(radiusTokens), spacing: Object.keys(spacingTokens) },
    classGroups: { 'font-size': [{ text: Object.keys(fontSizeTokens) }] },
  },
});
