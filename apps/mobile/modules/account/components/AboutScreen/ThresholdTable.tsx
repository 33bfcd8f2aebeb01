import { View } from 'react-native';

import { TrafficLightDot } from '@/modules/products/components/TrafficLightDot';
import { AppText } from '@/shared/components/AppText';
import { NUTRIENT_LABELS, NUTRIENT_UNITS } from '@/shared/constants/labels';
import { formatAmount } from '@/shared/lib/formatting';
import type { Nutrient, TrafficLightLevel } from '@/shared/lib/generated';

interface Threshold {
  nutrient: Nutrient;
  greenMax: number;
  amberMax: number;
}

/** For display only: the server assigns every light. */
const THRESHOLDS: Threshold[] = [
  { nutrient: 'fat', greenMax: 3, amberMax: 17.5 },
  { nutrient: 'sugar', greenMax: 5, amberMax: 22.5 },
  { nutrient: 'sodium', greenMax: 120, amberMax: 600 },
  { nutrient: 'cholesterol', greenMax: 20, amberMax: 60 },
];

function ColumnHeader({ level, label }: { level: TrafficLightLevel; label: string }) {
  return (
    <View className="flex-1 flex-row items-center justify-end gap-1.5">
      <TrafficLightDot level={level} />
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </View>
  );
}

function ThresholdRow({ nutrient, greenMax, amberMax }: Threshold) {
  const label = NUTRIENT_LABELS[nutrient];
  const limits = [greenMax, amberMax].map((limit) => formatAmount(limit, NUTRIENT_UNITS[nutrient]));

  return (
    <View
      accessible
      aria-label={`${label}: low up to ${limits[0]}, high above ${limits[1]}`}
      className="flex-row border-t border-line-subtle py-2"
    >
      <AppText variant="callout" className="flex-1">
        {label}
      </AppText>
      {limits.map((limit) => (
        <AppText key={limit} variant="callout" weight="semibold" className="flex-1 text-right">
          {limit}
        </AppText>
      ))}
    </View>
  );
}

export function ThresholdTable() {
  return (
    <View>
      <View aria-hidden className="flex-row items-center py-2">
        <AppText variant="caption" color="secondary" className="flex-1">
          Per 100 g
        </AppText>
        <ColumnHeader level="green" label="Up to" />
        <ColumnHeader level="red" label="Above" />
      </View>
      {THRESHOLDS.map((threshold) => (
        <ThresholdRow key={threshold.nutrient} {...threshold} />
      ))}
    </View>
  );
}
