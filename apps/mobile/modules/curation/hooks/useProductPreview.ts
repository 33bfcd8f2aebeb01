import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { z } from 'zod';

import {
  previewProductUpdate,
  type EditableProduct,
  type ProductPreview,
} from '@/shared/lib/generated';
import { queryKeys } from '@/shared/lib/query/queryKeys';

import { buildProductUpdate } from '../lib/buildProductUpdate';
import { productFormSchema, type ParsedProductForm, type ProductForm } from '../lib/productForm';

const DEBOUNCE_DELAY_MS = 400;

export type PreviewState =
  | { status: 'invalid' }
  | { status: 'loading' }
  | { status: 'failed'; error: Error; retry: () => void }
  | { status: 'ready'; preview: ProductPreview; isOutdated: boolean };

function useDebouncedParseResult({
  getValues,
  subscribe,
}: ProductForm): z.ZodSafeParseResult<ParsedProductForm> {
  const [result, setResult] = useState(() => productFormSchema.safeParse(getValues()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const parseValues = () => setResult(productFormSchema.safeParse(getValues()));
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        clearTimeout(timer);
        timer = setTimeout(parseValues, DEBOUNCE_DELAY_MS);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [getValues, subscribe]);

  return result;
}

/** After each pause in typing, marks invalid fields or asks the server what the form derives. */
export function useProductPreview(
  form: ProductForm,
  product: EditableProduct,
  curatorId: string,
): PreviewState {
  const { trigger } = form;
  const parseResult = useDebouncedParseResult(form);
  const path = { product_id: product.id };
  const body = parseResult.data && buildProductUpdate(parseResult.data, product);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: queryKeys.curatorPreview(curatorId, { path, body }),
    queryFn: body
      ? async ({ signal }) => (await previewProductUpdate({ path, body, signal })).data
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  useEffect(() => {
    void trigger();
  }, [parseResult, trigger]);

  if (!body) return { status: 'invalid' };
  if (error) return { status: 'failed', error, retry: () => void refetch() };
  if (!data) return { status: 'loading' };
  return { status: 'ready', preview: data, isOutdated: isPlaceholderData };
}
