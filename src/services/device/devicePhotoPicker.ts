import {ImageManipulator, type ImageRef, SaveFormat} from 'expo-image-manipulator';
import {launchImageLibrary} from 'react-native-image-picker';

import type {PhotoPicker} from '../photoPicker';

declare global {
  interface FormData {
    /** React Native's overload, which uploads a local file. */
    append(name: string, file: {uri: string; name: string; type: string}): void;
  }
}

// At this size and quality, a photograph is far below the API's limit of 5 MB.
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

async function renderImage(source: string | ImageRef, width?: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (width === undefined ? context : context.resize({width})).renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(uri: string): Promise<string> {
  // The decoded image is upright, so its size is reliable whatever the EXIF orientation.
  const original = await renderImage(uri);
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(original.width, original.height));
  // Twelve decoded camera photos would exhaust memory before the garbage collector ran.
  const resized = await renderImage(original, Math.round(original.width * scale)).finally(() =>
    original.release(),
  );
  const file = await resized
    .saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY})
    .finally(() => resized.release());
  return file.uri;
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const {assets = [], errorCode} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
    });
    if (errorCode !== undefined) {
      throw new Error(`launchImageLibrary failed with errorCode "${errorCode}"`);
    }
    // Android's fallback document picker ignores selectionLimit.
    return assets
      .flatMap(({uri, width = 0, height = 0}) => (uri ? [{uri, width, height}] : []))
      .slice(0, maxCount);
  },

  async createUploadBody(photo) {
    const body = new FormData();
    body.append('file', {uri: await encodeJpeg(photo.uri), name: 'photo.jpg', type: 'image/jpeg'});
    return body;
  },
};
