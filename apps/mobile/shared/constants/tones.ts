import { colorTokens } from './tokens';

export type Tone = 'green' | 'amber' | 'red' | 'neutral';

interface ToneStyle {
  fillClassName: string;
  borderClassName: string;
  textClassName: string;
  iconColor: string;
}

export const TONE_STYLES: Record<Tone, ToneStyle> = {
  green: {
    fillClassName: 'bg-green-fill',
    borderClassName: 'border-green-line',
    textClassName: 'text-green-text',
    iconColor: colorTokens.green.text,
  },
  amber: {
    fillClassName: 'bg-amber-fill',
    borderClassName: 'border-amber-line',
    textClassName: 'text-amber-text',
    iconColor: colorTokens.amber.text,
  },
  red: {
    fillClassName: 'bg-red-fill',
    borderClassName: 'border-red-line',
    textClassName: 'text-red-text',
    iconColor: colorTokens.red.text,
  },
  neutral: {
    fillClassName: 'bg-unknown-fill',
    borderClassName: 'border-unknown-line',
    textClassName: 'text-unknown-text',
    iconColor: colorTokens.unknown.text,
  },
};
