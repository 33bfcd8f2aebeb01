import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { NUTRIENT_LABELS, NUTRIENT_UNITS } from '@/shared/constants/labels';
import { TONE_STYLES } from '@/shared/constants/tones';
import { useIsCompactLayout } from '@/shared/hooks/useIsCompactLayout';
import { formatAmount } from '@/shared/lib/formatting';
import type { TrafficLight } from '@/shared/lib/generated';
import { mergeClassNames } from '@/shared/lib/mergeClassNames';

import { describeTrafficLight, LEVEL_LABELS, LEVEL_TONES } from '../lib/trafficLights';
import { TrafficLightDot } from './TrafficLightDot';

function TrafficLightTile({ light }: { light: TrafficLight }) {
  const isCompact = useIsCompactLayout();
  const { fillClassName, textClassName } = TONE_STYLES[LEVEL_TONES[light.level]];

  return (
    <View
      accessible
      role="img"
      aria-label={describeTrafficLight(light)}
      className={mergeClassNames('grow basis-2/5 gap-0.5 rounded-input px-3 py-2.5', fillClassName)}
    >
      <View className="flex-row items-center justify-between gap-1">
        <AppText
          variant="footnote"
          weight="semibold"
          className={mergeClassNames('shrink', textClassName)}
        >
          {NUTRIENT_LABELS[light.nutrient]}
        </AppText>
        <TrafficLightDot level={light.level} size={20} />
      </View>
      <View className={isCompact ? 'flex-col' : 'flex-row flex-wrap items-baseline gap-x-1.5'}>
        <AppText className={mergeClassNames('font-sans-extrabold text-headline', textClassName)}>
          {formatAmount(light.value, NUTRIENT_UNITS[light.nutrient])}
        </AppText>
        <AppText variant="footnote" className={textClassName}>
          {LEVEL_LABELS[light.level]}
        </AppText>
      </View>
    </View>
  );
}

export function TrafficLightGrid({ trafficLights }: { trafficLights: TrafficLight[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {trafficLights.map((light) => (
        <TrafficLightTile key={light.nutrient} light={light} />
      ))}
    </View>
  );
}
