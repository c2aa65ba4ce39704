import {useEffect, useEffectEvent, useState} from 'react';

import type {EditorVenue} from '../../api/generated';
import type {PickedPhoto} from '../../services/photoPicker';
import {useServices} from '../../services/ServicesProvider';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../toasts/toastSlice';
import {editorApi} from './editorApi';
import {getUploadErrorMessage, MAX_PHOTO_COUNT} from './photos';
import {pickPhotos} from './pickPhotos';

const QUEUED_STATE = {progressRatio: 0, errorMessage: null};

export interface PhotoUpload {
  /** Becomes the stored photo's id, so a retry creates no duplicate. */
  id: string;
  photo: PickedPhoto;
  /** From 0 to 1. */
  progressRatio: number;
  errorMessage: string | null;
}

interface PhotoUploads {
  uploads: PhotoUpload[];
  remainingCount: number;
  addPhotos: () => Promise<void>;
  retryUpload: (upload: PhotoUpload) => void;
  removeUpload: (upload: PhotoUpload) => void;
}

/** Uploads one photo at a time, which keeps their order and bounds the memory in use. */
export function usePhotoUploads(venue: EditorVenue): PhotoUploads {
  const dispatch = useAppDispatch();
  const {generateUuid, photoPicker} = useServices();
  const [sendVenuePhoto] = editorApi.useSendVenuePhotoMutation();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const remainingCount = MAX_PHOTO_COUNT - venue.photos.length - uploads.length;

  // A retried upload keeps its tile, but waits for the one in flight.
  const [activeId, setActiveId] = useState<string>();
  const pendingUploads = uploads.filter(upload => upload.errorMessage === null);
  const activeUpload = pendingUploads.find(({id}) => id === activeId) ?? pendingUploads[0];
  if (activeUpload?.id !== activeId) {
    setActiveId(activeUpload?.id);
  }

  // An upload is complete once the venue has its id, even if its response was lost.
  const isStored = ({id}: PhotoUpload): boolean => venue.photos.some(photo => photo.id === id);
  if (uploads.some(isStored)) {
    setUploads(uploads.filter(upload => !isStored(upload)));
  }

  function updateUpload(id: string, changes: Partial<PhotoUpload>): void {
    setUploads(current =>
      current.map(upload => (upload.id === id ? {...upload, ...changes} : upload)),
    );
  }

  const startActiveUpload = useEffectEvent(() => {
    if (activeUpload === undefined) {
      return;
    }
    const {id, photo} = activeUpload;
    const onProgress = (progressRatio: number): void => updateUpload(id, {progressRatio});
    photoPicker
      .createUploadBody(photo)
      .then(body => sendVenuePhoto({venueId: venue.id, id, body, onProgress}).unwrap())
      .then(() => dispatch(showToast({message: 'Photo added'})))
      .catch(error => updateUpload(id, {errorMessage: getUploadErrorMessage(error)}));
  });
  useEffect(() => {
    startActiveUpload();
  }, [activeId]);

  return {
    uploads,
    remainingCount,
    async addPhotos() {
      const photos = await dispatch(pickPhotos(remainingCount));
      const newUploads = photos.map(photo => ({id: generateUuid(), photo, ...QUEUED_STATE}));
      setUploads(current => [...current, ...newUploads]);
    },
    retryUpload: ({id}) => updateUpload(id, QUEUED_STATE),
    removeUpload: ({id}) => setUploads(current => current.filter(upload => upload.id !== id)),
  };
}
