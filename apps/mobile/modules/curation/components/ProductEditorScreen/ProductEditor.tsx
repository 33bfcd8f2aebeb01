import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { SessionExpiredNotice } from '@/modules/session/components/SessionExpiredNotice';
import { FormScrollView } from '@/shared/components/FormScrollView';
import type { EditableProduct } from '@/shared/lib/generated';

import { useProductPreview } from '../../hooks/useProductPreview';
import { createProductFormValues, productFormSchema } from '../../lib/productForm';
import { AllergensSection } from './AllergensSection';
import { EditorActions } from './EditorActions';
import { EditorHeader } from './EditorHeader';
import { IdentitySection } from './IdentitySection';
import { NutritionSection } from './NutritionSection';
import { PictureSection } from './PictureSection';

interface ProductEditorProps {
  /** The stored product. The form is filled from it once, so a refetch never replaces typed text. */
  product: EditableProduct;
  curatorId: string;
}

export function ProductEditor({ product, curatorId }: ProductEditorProps) {
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: createProductFormValues(product),
  });
  const previewState = useProductPreview(form, product, curatorId);

  return (
    <>
      <EditorHeader product={product} />
      <FormScrollView>
        <SessionExpiredNotice />
        <IdentitySection control={form.control} />
        <NutritionSection form={form} product={product} previewState={previewState} />
        <AllergensSection control={form.control} previewState={previewState} />
        {product.photoKeys.length > 0 && (
          <PictureSection control={form.control} photoKeys={product.photoKeys} />
        )}
      </FormScrollView>
      <EditorActions form={form} product={product} />
    </>
  );
}
