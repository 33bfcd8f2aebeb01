import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function TableCell({ children }: PropsWithChildren) {
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-1.5">{children}</View>
  );
}

interface TableHeaderProps {
  label?: string;
  columnLabels: string[];
}

export function TableHeader({ label, columnLabels }: TableHeaderProps) {
  return (
    <View accessible className="flex-row items-end gap-1 pb-2">
      <AppText variant="caption" color="secondary" className="basis-[36%]">
        {label}
      </AppText>
      {columnLabels.map((columnLabel) => (
        <AppText
          key={columnLabel}
          variant="caption"
          color="secondary"
          className="flex-1 text-right"
        >
          {columnLabel}
        </AppText>
      ))}
    </View>
  );
}

interface TableRowProps extends PropsWithChildren {
  label: string;
  /** The whole row with its column names, since screen readers have no table semantics here. */
  accessibilityLabel: string;
}

export function TableRow({ label, accessibilityLabel, children }: TableRowProps) {
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      className="flex-row items-center gap-1 border-t border-line-subtle py-[7px]"
    >
      <AppText variant="callout" className="basis-[36%]">
        {label}
      </AppText>
      {children}
    </View>
  );
}
