import { useQuery } from '@tanstack/react-query';
import { pickPhoto, readPhotoUri, takeRecoveredPhoto } from '../services/members/photos';
import { useServiceContext, useServiceMutation, useServiceQuery } from './services';

const PHOTO_CACHE_MS = 30_000;

/** Returns the decrypted photo as a URI, or undefined. A `photoPath` never changes its content. */
export function usePhotoUri(photoPath) {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['photo', photoPath],
    queryFn: () => readPhotoUri(context, photoPath),
    meta: { hasFallback: true },
    staleTime: 'static',
    gcTime: PHOTO_CACHE_MS,
  }).data;
}

export function usePickPhoto() {
  return useServiceMutation(pickPhoto, {
    shouldRefetch: false,
    fallbackErrorKey: 'members.errors.photoFailed',
  });
}

/** Returns, as base64, a photo taken just before Android closed the app. Only one screen gets it. */
export function useRecoveredPhoto() {
  return useServiceQuery('recoveredPhoto', takeRecoveredPhoto, undefined, { staleTime: 'static' })
    .data;
}
