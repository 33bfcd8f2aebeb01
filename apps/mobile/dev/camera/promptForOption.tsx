import { registerSheet, SheetManager } from 'react-native-actions-sheet';
import { create } from 'zustand';

import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';

const SHEET_ID = 'devOptionPrompt';

interface OptionPrompt {
  title: string;
  message: string;
  options: string[];
}

// A store instead of a typed sheet payload, which would add this sheet to the app's registry type.
const usePromptStore = create<OptionPrompt & { answer?: string }>(() => ({
  title: '',
  message: '',
  options: [],
}));

function answerPrompt(answer: string): void {
  usePromptStore.setState({ answer });
  void SheetManager.hide(SHEET_ID);
}

function OptionPromptSheet() {
  const { title, message, options } = usePromptStore();

  return (
    <BottomSheet title={title}>
      <AppText color="secondary">{message}</AppText>
      {options.map((option) => (
        <Button
          key={option}
          label={option}
          variant="secondary"
          onPress={() => answerPrompt(option)}
        />
      ))}
    </BottomSheet>
  );
}

registerSheet(SHEET_ID, OptionPromptSheet);

/** Resolves to the chosen option, or to undefined if the user closes the sheet. */
export async function promptForOption(prompt: OptionPrompt): Promise<string | undefined> {
  usePromptStore.setState({ ...prompt, answer: undefined });
  await SheetManager.show(SHEET_ID);
  return usePromptStore.getState().answer;
}
