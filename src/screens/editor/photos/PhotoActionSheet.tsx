import type {ReactElement} from 'react';

import type {EditorPhoto, EditorVenue} from '../../../api/generated';
import {Card} from '../../../components/Card';
import {CoverImage} from '../../../components/CoverImage';
import {editorApi} from '../../../features/editor/editorApi';
import {HIDDEN_LABEL} from '../../../features/editor/labels';
import {movePhoto} from '../../../features/editor/photos';
import {ActionSheet} from '../common/ActionSheet';

interface PhotoActionSheetProps {
  venue: EditorVenue;
  photo: EditorPhoto;
  onClose: () => void;
}

export function PhotoActionSheet({venue, photo, onClose}: PhotoActionSheetProps): ReactElement {
  const [reorderPhotos] = editorApi.useReorderVenuePhotosMutation();
  const [deletePhoto] = editorApi.useDeleteVenuePhotoMutation();
  const {id: venueId, photos} = venue;
  const index = photos.indexOf(photo);
  const isHidden = photo.visibility === 'hidden';

  function moveToIndex(targetIndex: number): Promise<unknown> {
    const photoIds = movePhoto(photos, photo.id, targetIndex);
    return reorderPhotos({venueId, photoOrder: {photoIds}}).unwrap();
  }

  return (
    <ActionSheet
      title={isHidden ? HIDDEN_LABEL : `Photo ${index + 1}`}
      onClose={onClose}
      actions={[
        !photo.isCover &&
          !isHidden && {
            label: 'Use as cover',
            icon: 'star-outline',
            successMessage: 'Cover changed',
            onPress: () => moveToIndex(0),
          },
        index > 0 && {
          label: 'Move earlier',
          icon: 'arrow-left',
          successMessage: 'Photo moved',
          onPress: () => moveToIndex(index - 1),
        },
        index < photos.length - 1 && {
          label: 'Move later',
          icon: 'arrow-right',
          successMessage: 'Photo moved',
          onPress: () => moveToIndex(index + 1),
        },
        {
          label: 'Remove photo',
          icon: 'trash-can-outline',
          confirmation: {
            title: 'Remove this photo?',
            message: 'It will be deleted from your page. This can’t be undone.',
          },
          successMessage: 'Photo removed',
          onPress: () => deletePhoto({venueId, photoId: photo.id}).unwrap(),
        },
      ]}>
      <Card>
        <CoverImage isWide id={venueId} subject={venue.subject} url={photo.url} height={160} />
      </Card>
    </ActionSheet>
  );
}
