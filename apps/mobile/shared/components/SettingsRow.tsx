import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { colorTokens } from '@/shared/constants/tokens';

import { AppText } from './AppText';

interface SettingsRowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  onPress: () => void;
}

/** A pressable row of a `RowsCard`. */
export function SettingsRow({ icon: Icon, label, description, onPress }: SettingsRowProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <Icon size={18} color={colorTokens.ink.secondary} />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="footnote" color="secondary" numberOfLines={2}>
            {description}
          </AppText>
        )}
      </View>
      <ChevronRight size={18} color={colorTokens.ink.secondary} />
    </Pressable>
  );
}
