import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { colorTokens } from '@/shared/constants/tokens';
import type { TrafficLightLevel } from '@/shared/lib/generated';

const GLYPH_ICONS = { green: ArrowDown, amber: Minus, red: ArrowUp };
const GLYPH_SCALE = 0.7;

interface TrafficLightDotProps {
  level: TrafficLightLevel;
  size?: number;
}

function LevelGlyph({ level, size }: Required<TrafficLightDotProps>) {
  if (level === 'unknown') {
    return (
      <AppText
        weight="bold"
        color="inverse"
        allowFontScaling={false}
        style={{ fontSize: size * GLYPH_SCALE, lineHeight: size }}
      >
        ?
      </AppText>
    );
  }
  const Icon = GLYPH_ICONS[level];
  const color = level === 'amber' ? colorTokens.ink.primary : colorTokens.ink.inverse;
  return <Icon size={size * GLYPH_SCALE} color={color} strokeWidth={3.5} />;
}

/** A colored dot with a glyph. The element that contains it provides the accessibility label. */
export function TrafficLightDot({ level, size = 15 }: TrafficLightDotProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colorTokens[level].dot }}
    >
      <LevelGlyph level={level} size={size} />
    </View>
  );
}
