import type {EditorPhoto} from '../../api/generated';

export const MAX_PHOTO_COUNT = 12;

/** Returns the ids of `photos`, with `photoId` moved to `targetIndex`. */
export function movePhoto(
  photos: readonly EditorPhoto[],
  photoId: string,
  targetIndex: number,
): string[] {
  const otherIds = photos.map(({id}) => id).filter(id => id !== photoId);
  return [...otherIds.slice(0, targetIndex), photoId, ...otherIds.slice(targetIndex)];
}
