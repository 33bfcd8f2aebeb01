import { useProduct } from '@/modules/products/hooks/useProduct';
import { ActionBar } from '@/shared/components/ActionBar';
import { AlertDialog } from '@/shared/components/AlertDialog';
import { Button } from '@/shared/components/Button';
import { Card, Divider } from '@/shared/components/Card';
import { FormScrollView } from '@/shared/components/FormScrollView';
import type { ReviewResponse } from '@/shared/lib/generated';

import { useReviewForm } from '../../hooks/useReviewForm';
import { ReviewedProduct } from '../ReviewedProduct';
import { ConflictNotice } from './ConflictNotice';
import { PublicNameNote } from './PublicNameNote';
import { RatingField, ReviewTextField } from './ReviewFields';

interface ReviewFormProps {
  productId: string;
  /** Read once, so that a refetch never replaces what the user has entered. */
  initialReview: ReviewResponse | null;
}

export function ReviewForm({ productId, initialReview }: ReviewFormProps) {
  const { data: product } = useProduct(productId);
  const form = useReviewForm(productId, initialReview);

  return (
    <>
      {/* The key scrolls back to the top, where the conflict notice appears. */}
      <FormScrollView key={form.displacedContent ? 'conflict' : 'form'}>
        {form.displacedContent && (
          <ConflictNotice unsavedContent={form.displacedContent} onRestore={form.restoreContent} />
        )}
        <Card className="gap-3">
          {product && (
            <>
              <ReviewedProduct product={product} />
              <Divider />
            </>
          )}
          <RatingField control={form.control} />
        </Card>
        <ReviewTextField control={form.control} />
        <PublicNameNote />
      </FormScrollView>
      <ActionBar>
        <Button label="Save review" isLoading={form.isSaving} onPress={form.submitReview} />
      </ActionBar>
      <AlertDialog {...form.discardDialogProps} />
    </>
  );
}
