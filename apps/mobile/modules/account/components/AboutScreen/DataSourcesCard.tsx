import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Pressable, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { colorTokens } from '@/shared/constants/tokens';

const DATA_SOURCES = [
  {
    name: 'USDA FoodData Central',
    credit:
      'Labels supplied by manufacturers to the U.S. Department of Agriculture, Agricultural Research Service. Public domain.',
    url: 'https://fdc.nal.usda.gov',
  },
  {
    name: 'Open Food Facts',
    credit:
      '© Open Food Facts contributors. Data is under the Open Database License (ODbL), and photos are under CC BY-SA 3.0.',
    url: 'https://world.openfoodfacts.org/terms-of-use',
  },
];

export function DataSourcesCard() {
  return (
    <Card title="Where the data comes from">
      <AppText variant="callout">
        Two public databases, and labels that our curators enter from shoppers’ photos.
      </AppText>
      {DATA_SOURCES.map(({ name, credit, url }) => (
        <Pressable
          key={name}
          role="link"
          onPress={() => void openURL(url)}
          className="gap-0.5 border-t border-line-subtle pt-2.5 active:opacity-60"
        >
          <View className="flex-row items-center gap-1.5">
            <AppText variant="label" color="brand" className="shrink">
              {name}
            </AppText>
            <ExternalLink size={14} color={colorTokens.brand.action} />
          </View>
          <AppText variant="footnote" color="secondary">
            {credit}
          </AppText>
        </Pressable>
      ))}
    </Card>
  );
}
