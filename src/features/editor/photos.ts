import {getErrorMessage, isApiError} from '../../api/apiError';
import type {EditorPhoto} from '../../api/generated';

export const MAX_PHOTO_COUNT = 12;

/** "4 of 12" */
export function formatPhotoCount(photos: readonly EditorPhoto[]): string {
  return `${photos.length} of ${MAX_PHOTO_COUNT}`;
}

/** Returns the ids of `photos`, with `photoId` moved to `targetIndex`. */
export function movePhoto(
  photos: readonly EditorPhoto[],
  photoId: string,
  targetIndex: number,
): string[] {
  const otherIds = photos.map(({id}) => id).filter(id => id !== photoId);
  return [...otherIds.slice(0, targetIndex), photoId, ...otherIds.slice(targetIndex)];
}

/** An error that is not the API's comes from decoding the photo. */
export function getUploadErrorMessage(error: unknown): string {
  return isApiError(error)
    ? getErrorMessage(error)
    : 'We couldn’t read that photo. Choose another.';
}
