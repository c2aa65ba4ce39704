import type {PhotoPicker} from '../../src/services/photoPicker';

const PHOTO_SIZE = {width: 1600, height: 1200};

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets how many photos each later pick selects. 0 cancels the picker; the default is 1. */
  setSelectionCount(count: number): void;
}

/** Cycles through `photoUris`. With none, as in screen tests, it picks empty files and fetches nothing. */
export function createFakePhotoPicker(photoUris: readonly string[]): FakePhotoPicker {
  let selectionCount = 1;
  let pickedCount = 0;

  function takeNextUri(): string {
    const index = pickedCount++;
    return photoUris[index % photoUris.length] ?? `file:///photos/${index + 1}.jpg`;
  }

  async function readPhoto(uri: string): Promise<Blob> {
    return photoUris.includes(uri) ? (await fetch(uri)).blob() : new Blob();
  }

  return {
    async pickPhotos(maxCount) {
      const length = Math.min(selectionCount, maxCount);
      return Array.from({length}, () => ({uri: takeNextUri(), ...PHOTO_SIZE}));
    },
    async createUploadBody({uri}) {
      // The in-memory API stores no bytes, and reads the photo's URI from its file name.
      const name = encodeURIComponent(uri);
      // A browser uploads the blob's bytes; React Native uploads the file at its `uri` property.
      const file = Object.assign(await readPhoto(uri), {uri, name});
      const body = new FormData();
      body.append('file', file, name);
      return body;
    },
    setSelectionCount(count) {
      selectionCount = count;
    },
  };
}
