import { View } from 'react-native';

import { TrafficLightDot } from '@/modules/products/components/TrafficLightDot';
import { LEVEL_LABELS } from '@/modules/products/lib/trafficLights';
import { AppText } from '@/shared/components/AppText';
import { colorTokens } from '@/shared/constants/tokens';
import { formatCount } from '@/shared/lib/formatting';

const LEVEL_POINTS = [
  { level: 'green', points: 0 },
  { level: 'amber', points: 1 },
  { level: 'red', points: 2 },
] as const;

export function ScoreLegend() {
  return (
    <View className="flex-row flex-wrap gap-2 py-1">
      {LEVEL_POINTS.map(({ level, points }) => (
        <View
          key={level}
          accessible
          className="min-w-20 grow items-center gap-0.5 rounded-input px-2 py-2.5"
          style={{ backgroundColor: colorTokens[level].fill }}
        >
          <TrafficLightDot level={level} size={20} />
          <AppText variant="footnote" style={{ color: colorTokens[level].text }}>
            {LEVEL_LABELS[level]}
          </AppText>
          <AppText variant="callout" weight="bold" style={{ color: colorTokens[level].text }}>
            {formatCount(points, 'point')}
          </AppText>
        </View>
      ))}
    </View>
  );
}
