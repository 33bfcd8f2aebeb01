import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { AlertDialog } from '@/shared/components/AlertDialog';
import { FormScrollView } from '@/shared/components/FormScrollView';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { showToast } from '@/shared/lib/toast';

import { useFormPhotos } from '../../hooks/useFormPhotos';
import { useRequestSubmission } from '../../hooks/useRequestSubmission';
import { createFormValues, requestFormSchema } from '../../lib/requestForm';
import { getInterruptedRequest } from '../../stores/interruptedRequestStore';
import { DetailsCard } from './DetailsCard';
import { PhotosCard } from './PhotosCard';
import { SubmitBar } from './SubmitBar';

export function NewRequestScreen() {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const form = useForm({
    resolver: zodResolver(requestFormSchema),
    defaultValues: getInterruptedRequest() ?? createFormValues(name),
  });
  const capture = useFormPhotos(form);
  const hasPhotos = capture.photoUris.length > 0;
  const { dialogProps, disableGuard } = useDiscardGuard(form.formState.isDirty || hasPhotos);
  const submission = useRequestSubmission(() => {
    disableGuard();
    showToast('Request sent');
    router.dismissTo('/requests');
  });

  return (
    <Screen>
      <NavigationHeader title="Request a product" />
      <FormScrollView>
        <PhotosCard capture={capture} isEditable={!submission.isPending} />
        <DetailsCard form={form} isEditable={!submission.isPending} />
      </FormScrollView>
      <SubmitBar
        submission={submission}
        isDisabled={!hasPhotos || capture.isCapturing}
        onSubmit={() => void form.handleSubmit(submission.submitValues)()}
      />
      <AlertDialog {...dialogProps} />
    </Screen>
  );
}
