import { useQuery } from '@tanstack/react-query';
import { readPhotoUri } from '../services/photos';
import { useServiceContext } from './services';

const PHOTO_CACHE_MS = 30_000;

/** Returns the decrypted photo as a URI, or undefined. A `photoPath` never changes its content. */
export function usePhotoUri(photoPath) {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['photo', photoPath],
    queryFn: () => readPhotoUri(context, photoPath),
    staleTime: 'static',
    gcTime: PHOTO_CACHE_MS,
  }).data;
}
