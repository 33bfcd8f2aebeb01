import { registerSheet, SheetManager } from 'react-native-actions-sheet';

import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';

interface OptionPrompt<Value> {
  sheetId: string;
  title: string;
  message: string;
  options: { label: string; value: Value }[];
}

/**
 * Registers a sheet of `options` and returns the function that opens it. That function resolves to
 * the chosen value, or to undefined if the user closes the sheet.
 */
export function createOptionPrompt<Value>({
  sheetId,
  title,
  message,
  options,
}: OptionPrompt<Value>): () => Promise<Value | undefined> {
  // Not the sheet's return value: typing that would add this sheet to the app's registry type.
  let chosenValue: Value | undefined;

  function chooseValue(value: Value) {
    chosenValue = value;
    void SheetManager.hide(sheetId);
  }

  registerSheet(sheetId, () => (
    <BottomSheet title={title}>
      <AppText color="secondary">{message}</AppText>
      {options.map(({ label, value }) => (
        <Button key={label} label={label} variant="secondary" onPress={() => chooseValue(value)} />
      ))}
    </BottomSheet>
  ));

  return async () => {
    chosenValue = undefined;
    await SheetManager.show(sheetId);
    return chosenValue;
  };
}
