import { router } from 'expo-router';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { ActionBar } from '@/shared/components/ActionBar';
import { AlertDialog } from '@/shared/components/AlertDialog';
import { Button } from '@/shared/components/Button';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import type { EditableProduct } from '@/shared/lib/generated';
import { navigateBack } from '@/shared/lib/navigateBack';
import { showToast } from '@/shared/lib/toast';

import { useProductSave } from '../../hooks/useProductSave';
import { buildProductUpdate } from '../../lib/buildProductUpdate';
import type { ProductForm } from '../../lib/productForm';

interface EditorActionsProps {
  form: ProductForm;
  product: EditableProduct;
}

export function EditorActions({ form: { control, handleSubmit }, product }: EditorActionsProps) {
  const { isDirty } = useFormState({ control });
  const { dialogProps, disableGuard } = useDiscardGuard(isDirty);
  const [isPublishDialogOpen, setIsPublishDialogOpen] = useState(false);
  const { mutate, isPending, variables } = useProductSave(product.id);
  const isPublishing = isPending && variables.shouldPublish;
  const isSaving = isPending && !isPublishing;
  const isDraft = product.status === 'draft';

  function closeEditor(isPublished: boolean) {
    disableGuard();
    showToast(isPublished ? 'Published' : 'Changes saved');
    if (isPublished) router.replace(`/product/${product.id}`);
    else navigateBack();
  }

  function saveProduct({ shouldPublish }: { shouldPublish: boolean }) {
    setIsPublishDialogOpen(false);
    void handleSubmit((values) => {
      const update = buildProductUpdate(values, product);
      mutate({ update, shouldPublish }, { onSuccess: () => closeEditor(shouldPublish) });
    })();
  }

  return (
    <>
      <ActionBar>
        <View className="flex-row gap-2.5">
          <Button
            label="Save"
            variant={isDraft ? 'secondary' : 'primary'}
            className="flex-1"
            isLoading={isSaving}
            isDisabled={isPublishing}
            onPress={() => saveProduct({ shouldPublish: false })}
          />
          {isDraft && (
            <Button
              label="Publish"
              className="flex-1"
              isLoading={isPublishing}
              isDisabled={isSaving}
              onPress={() => void handleSubmit(() => setIsPublishDialogOpen(true))()}
            />
          )}
        </View>
      </ActionBar>
      <AlertDialog {...dialogProps} />
      <AlertDialog
        isVisible={isPublishDialogOpen}
        title="Publish this product?"
        message="Shoppers will find it right away. Make sure the ingredients and allergens match the pack."
        confirmLabel="Publish now"
        onConfirm={() => saveProduct({ shouldPublish: true })}
        onCancel={() => setIsPublishDialogOpen(false)}
      />
    </>
  );
}
