import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { ActionBar } from '@/shared/components/ActionBar';
import { AlertDialog } from '@/shared/components/AlertDialog';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { FormScrollView } from '@/shared/components/FormScrollView';
import { FormTextField } from '@/shared/components/FormTextField';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { createTextSchema } from '@/shared/lib/createTextSchema';
import { rejectProductRequest, type RequestRejection } from '@/shared/lib/generated';
import { navigateBack } from '@/shared/lib/navigateBack';

import { useQueueMutation } from '../hooks/useQueueMutation';
import { CuratorGate } from './CuratorGate';

const formSchema = z.object({ reason: createTextSchema(500).min(1, 'Enter a reason.') });

const COMMON_REASONS = [
  { label: 'Blurry photos', sentence: 'We couldn’t read the label. Please send sharper photos.' },
  { label: 'Label missing', sentence: 'We need photos of the nutrition label and ingredients.' },
  { label: 'Already listed', sentence: 'We already have this product. Try searching its barcode.' },
  { label: 'Not a food', sentence: 'We only list packaged foods and drinks.' },
];

function RejectionForm() {
  const { id, name } = useLocalSearchParams<{ id: string; name?: string }>();
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: '' },
  });
  const { dialogProps, disableGuard } = useDiscardGuard(formState.isDirty);
  const rejection = useQueueMutation({
    mutationFn: (body: RequestRejection) =>
      rejectProductRequest({ path: { request_id: id }, body }),
    successMessage: 'Request rejected',
  });

  function appendSentence(sentence: string) {
    const reason = `${getValues('reason').trim()} ${sentence}`.trim();
    setValue('reason', reason, { shouldDirty: true, shouldValidate: true });
  }

  function closeForm() {
    disableGuard();
    navigateBack();
  }

  const submitForm = handleSubmit((body) => rejection.mutate(body, { onSuccess: closeForm }));

  return (
    <>
      <NavigationHeader title="Reject request" />
      <FormScrollView>
        <View className="gap-0.5">
          {name !== undefined && <AppText variant="headline">{name}</AppText>}
          <AppText color="secondary">The shopper will see your reason.</AppText>
        </View>
        <Card>
          <FormTextField control={control} name="reason" label="Reason" multiline />
          <ChipRow>
            {COMMON_REASONS.map(({ label, sentence }) => (
              <Chip
                key={label}
                label={label}
                icon={Plus}
                onPress={() => appendSentence(sentence)}
              />
            ))}
          </ChipRow>
        </Card>
      </FormScrollView>
      <ActionBar>
        <Button
          label="Reject request"
          variant="destructive"
          isLoading={rejection.isPending}
          onPress={() => void submitForm()}
        />
      </ActionBar>
      <AlertDialog {...dialogProps} />
    </>
  );
}

export function RejectRequestScreen() {
  return <CuratorGate>{() => <RejectionForm />}</CuratorGate>;
}
