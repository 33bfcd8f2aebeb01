import { ActivityIndicator, View } from 'react-native';

import { useOptimisticValue } from '@/modules/session/hooks/useOptimisticValue';
import { useDefaultExclusions } from '@/modules/session/stores/sessionStore';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { ChipRow, ToggleChip } from '@/shared/components/Chip';
import { ALLERGEN_OPTION_LABELS } from '@/shared/constants/labels';
import { colorTokens } from '@/shared/constants/tokens';
import { Allergen } from '@/shared/lib/generated';
import { showToast } from '@/shared/lib/toast';

import { useAccountUpdate } from '../../hooks/useAccountUpdate';

export function DefaultExclusionsCard() {
  const updateAccount = useAccountUpdate();
  const savedExclusions = useDefaultExclusions();
  const [exclusions, setExclusions] = useOptimisticValue(savedExclusions, async (value) => {
    await updateAccount({ defaultExclusions: value });
    showToast('Allergens saved');
  });

  function toggleAllergen(allergen: Allergen): void {
    setExclusions(
      exclusions.includes(allergen)
        ? exclusions.filter((exclusion) => exclusion !== allergen)
        : [...exclusions, allergen],
    );
  }

  return (
    <Card>
      <View className="gap-0.5">
        <View className="flex-row items-center justify-between">
          <AppText variant="heading">Always avoid</AppText>
          {exclusions !== savedExclusions && (
            <ActivityIndicator aria-label="Saving" color={colorTokens.brand.action} />
          )}
        </View>
        <AppText variant="footnote" color="secondary">
          Left out of new searches and swaps, and flagged everywhere else.
        </AppText>
      </View>
      <ChipRow>
        {Object.values(Allergen).map((allergen) => (
          <ToggleChip
            key={allergen}
            label={ALLERGEN_OPTION_LABELS[allergen]}
            isSelected={exclusions.includes(allergen)}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
