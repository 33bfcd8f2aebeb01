import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { ScreenScrollView } from '@/shared/components/ScreenScrollView';

import { DataSourcesCard } from './DataSourcesCard';
import { ScoreLegend } from './ScoreLegend';
import { ThresholdTable } from './ThresholdTable';

export function AboutScreen() {
  return (
    <Screen>
      <NavigationHeader title="How ShelfLight works" />
      <ScreenScrollView>
        <Card title="Four traffic lights">
          <AppText variant="callout">
            We compare foods per 100&nbsp;g, and drinks per 100&nbsp;ml. Green is low, red is high
            and amber is in between. Gray means the value is missing or looks wrong.
          </AppText>
          <ThresholdTable />
        </Card>
        <Card title="One score, from 0 to 8">
          <ScoreLegend />
          <AppText variant="callout">
            The score adds up the four lights, so lower is better. A gray light adds nothing. A
            healthier option is a food in the same category with a lower score and none of the
            allergens you avoid.
          </AppText>
        </Card>
        <Card title="Always check the pack">
          <AppText variant="callout">
            When you avoid an allergen, we also leave out foods that may contain it and foods whose
            ingredients we can’t read. Recipes change and data can be wrong, so read the label
            before you eat. ShelfLight isn’t medical advice.
          </AppText>
        </Card>
        <DataSourcesCard />
      </ScreenScrollView>
    </Screen>
  );
}
