import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { AlertDialogProps } from '@/shared/components/AlertDialog';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import type { ReviewContent, ReviewResponse } from '@/shared/lib/generated';
import { showToast } from '@/shared/lib/toast';

import { reviewFormSchema } from '../lib/reviewForm';
import type { SaveReviewResult } from '../lib/saveReview';
import { useSaveReview } from './useSaveReview';

interface ReviewFormState {
  control: Control<ReviewContent>;
  isSaving: boolean;
  submitReview: () => void;
  /** What the user had entered when a conflict replaced it with their existing review. */
  displacedContent: ReviewContent | null;
  restoreContent: (content: ReviewContent) => void;
  discardDialogProps: AlertDialogProps;
}

function getFormValues(review: ReviewResponse | null): ReviewContent {
  return { rating: review?.rating ?? 0, text: review?.text ?? '' };
}

export function useReviewForm(
  productId: string,
  initialReview: ReviewResponse | null,
): ReviewFormState {
  const [existingReview, setExistingReview] = useState(initialReview);
  const [displacedContent, setDisplacedContent] = useState<ReviewContent | null>(null);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: getFormValues(initialReview),
  });
  const guard = useDiscardGuard(formState.isDirty || displacedContent !== null);
  const { mutate, isPending } = useSaveReview(productId, existingReview);

  function handleResult({ review, isConflict }: SaveReviewResult, content: ReviewContent) {
    if (isConflict) {
      setExistingReview(review);
      setDisplacedContent(content);
      reset(getFormValues(review));
    } else {
      guard.disableGuard();
      showToast('Review saved');
      router.dismissTo(`/product/${productId}/reviews`);
    }
  }

  return {
    control,
    isSaving: isPending,
    displacedContent,
    discardDialogProps: guard.dialogProps,
    submitReview() {
      Keyboard.dismiss();
      void handleSubmit((content) => mutate(content, { onSuccess: handleResult }))();
    },
    restoreContent(content) {
      reset(content, { keepDefaultValues: true });
      setDisplacedContent(null);
    },
  };
}
