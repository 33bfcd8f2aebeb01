import Plus from 'lucide-react-native/icons/plus';

import { Button, type ButtonProps } from '@/shared/components/Button';

import { useAddToList } from '../hooks/useAddToList';

interface AddToListButtonProps extends Pick<ButtonProps, 'size' | 'className'> {
  productId: string;
}

export function AddToListButton({ productId, ...buttonProps }: AddToListButtonProps) {
  const addToList = useAddToList();

  return (
    <Button
      label="Add to list"
      icon={Plus}
      isLoading={addToList.isPending}
      onPress={() => addToList.mutate(productId)}
      {...buttonProps}
    />
  );
}
