import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { CaptureResult } from '@/shared/lib/platform/camera';
import { usePlatformServices } from '@/shared/lib/platform/platformServices';
import { showErrorToast } from '@/shared/lib/toast';

import type { RequestFormValues } from '../lib/requestForm';
import { getInterruptedRequest, setInterruptedRequest } from '../stores/interruptedRequestStore';

export interface FormPhotos {
  photoUris: string[];
  isCapturing: boolean;
  isPermissionDenied: boolean;
  addPhoto: () => void;
  removePhoto: (uri: string) => void;
  openSettings: () => void;
}

/** Edits the form's `photoUris`. A photo's file is deleted on removal and when the form closes. */
export function useFormPhotos({
  control,
  getValues,
  setValue,
}: UseFormReturn<RequestFormValues>): FormPhotos {
  const { camera, reportError } = usePlatformServices();
  const photoUris = useWatch({ control, name: 'photoUris' });
  const setPhotoUris = (uris: string[]) => setValue('photoUris', uris, { shouldDirty: true });

  const { mutate, reset, data, isPending } = useMutation({
    mutationFn: (capturePhoto: () => Promise<CaptureResult>) => capturePhoto(),
    onMutate: () => setInterruptedRequest(getValues()),
    onSuccess: (result) => {
      if (result.status === 'captured') setPhotoUris([...getValues('photoUris'), result.uri]);
    },
    onError: (error) => {
      reportError(error);
      showErrorToast('We couldn’t take that photo. Try again.');
    },
    onSettled: () => setInterruptedRequest(null),
  });

  useEffect(() => {
    if (getInterruptedRequest()) mutate(camera.recoverPhoto);
    return () => {
      for (const uri of getValues('photoUris')) camera.deletePhoto(uri);
    };
  }, [camera, getValues, mutate]);

  return {
    photoUris,
    isCapturing: isPending,
    isPermissionDenied: data?.status === 'denied',
    addPhoto: () => mutate(camera.takePhoto),
    removePhoto(uri) {
      setPhotoUris(photoUris.filter((photoUri) => photoUri !== uri));
      camera.deletePhoto(uri);
    },
    openSettings: () => void camera.openSettings().then(reset, reportError),
  };
}
