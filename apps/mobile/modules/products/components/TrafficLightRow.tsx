import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { NUTRIENT_LABELS } from '@/shared/constants/labels';
import type { TrafficLight } from '@/shared/lib/generated';

import { describeTrafficLight } from '../lib/trafficLights';
import { TrafficLightDot } from './TrafficLightDot';

const SHORT_LABELS = { ...NUTRIENT_LABELS, cholesterol: 'Chol.' };

export function TrafficLightRow({ trafficLights }: { trafficLights: TrafficLight[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      {trafficLights.map((light) => (
        <View
          key={light.nutrient}
          role="img"
          aria-label={describeTrafficLight(light)}
          className="flex-row items-center gap-[3px]"
        >
          <TrafficLightDot level={light.level} />
          <AppText variant="caption" color="secondary">
            {SHORT_LABELS[light.nutrient]}
          </AppText>
        </View>
      ))}
    </View>
  );
}
