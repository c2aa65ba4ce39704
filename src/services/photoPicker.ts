export interface PickedPhoto {
  /** Local URI, for previews. */
  uri: string;
  width: number;
  height: number;
}

export interface PhotoPicker {
  /** Resolves to an empty list when the user cancels. Rejects when the photo library fails. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** Re-encodes `photo` as a JPEG under 5 MB, in a multipart body whose part is named `file`. */
  createUploadBody(photo: PickedPhoto): Promise<FormData>;
}
