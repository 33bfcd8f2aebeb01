/** Each path is also a Tailwind color: `colorTokens.brand.tint` is `bg-brand-tint`. */
export const colorTokens = {
  background: '#FAFAFA',
  card: '#FFFFFF',
  input: '#F1F1F1',
  line: { subtle: '#E6E6E6', strong: '#D4D4D4' },
  ink: { primary: '#1A1A1A', secondary: '#575757', placeholder: '#6B6B6B', inverse: '#FFFFFF' },
  brand: { action: '#237227', dark: '#1C4B1F', tint: '#E0F8E0', accent: '#A5E8AA' },
  green: { dot: '#1E8E3E', fill: '#EAF7EE', text: '#1C4B1F', line: '#C5E8CC' },
  amber: { dot: '#F5A800', fill: '#FEF5E7', text: '#7C380B', line: '#F7DDAE' },
  red: { dot: '#D92D20', fill: '#FEE9E7', text: '#991B1D', line: '#F9C2BD' },
  unknown: { dot: '#767676', fill: '#F1F1F1', text: '#575757', line: '#E6E6E6' },
  star: '#DD7F00',
  tint: { cream: '#FFF2DB', peach: '#FDE8E0', sky: '#E5F0FB', mint: '#E6F5E6', lilac: '#F1EAFA' },
} as const;

/** One family per weight, because Android ignores `fontWeight` for fonts loaded at run time. */
export const fontTokens = {
  sans: 'PlusJakartaSans_400Regular',
  'sans-semibold': 'PlusJakartaSans_600SemiBold',
  'sans-bold': 'PlusJakartaSans_700Bold',
  'sans-extrabold': 'PlusJakartaSans_800ExtraBold',
} as const;

/** Font size and line height. */
export const fontSizeTokens = {
  display: ['30px', '36px'],
  title: ['24px', '30px'],
  headline: ['20px', '26px'],
  large: ['16px', '22px'],
  body: ['15px', '21px'],
  callout: ['14px', '20px'],
  footnote: ['13px', '18px'],
  caption: ['12px', '16px'],
} satisfies Record<string, [string, string]>;

export const radiusTokens = { thumbnail: 12, input: 14, card: 16, bar: 20, sheet: 32 } as const;

export const spacingTokens = { gutter: 16, stack: 12, touch: 44 } as const;
