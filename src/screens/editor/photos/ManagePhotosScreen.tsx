import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {EditorVenue} from '../../../api/generated';
import {AppText} from '../../../components/AppText';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {DiscardGuard} from '../../../components/form/DiscardGuard';
import {Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ScrollBody} from '../../../components/ScrollBody';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {StackHeader} from '../../../components/StackHeader';
import {useVenueEditor} from '../../../features/editor/editorApi';
import {formatPhotoCount, MAX_PHOTO_COUNT} from '../../../features/editor/photos';
import {usePhotoUploads} from '../../../features/editor/usePhotoUploads';
import type {ScreenProps} from '../../../navigation/routes';
import {SPACING} from '../../../theme/tokens';
import {PhotoActionSheet} from './PhotoActionSheet';
import {PhotoGrid} from './PhotoGrid';
import {PhotoTile, UploadTile} from './PhotoTiles';

interface VenuePhotosProps {
  venue: EditorVenue;
  onRefresh: () => Promise<unknown>;
}

function VenuePhotos({venue, onRefresh}: VenuePhotosProps): ReactElement {
  const {photos} = venue;
  const {uploads, remainingCount, addPhotos, retryUpload, removeUpload} = usePhotoUploads(venue);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPhoto = photos.find(({id}) => id === selectedId);
  const failedUploads = uploads.filter(upload => upload.errorMessage !== null);
  const errorMessage = failedUploads[0]?.errorMessage;
  const isFull = remainingCount <= 0;
  const addButton = (
    <Button label="Add photos" icon="image-plus-outline" isDisabled={isFull} onPress={addPhotos} />
  );

  if (photos.length + uploads.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        <EmptyState
          icon="image-multiple-outline"
          title="No photos yet"
          message={`Add up to ${MAX_PHOTO_COUNT}. The first is your cover, on your page and in search results.`}>
          {addButton}
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <>
      <ScrollBody gap={SPACING.md} onRefresh={onRefresh}>
        <View>
          <AppText role="heading" variant="section">
            {formatPhotoCount(photos)}
          </AppText>
          <AppText variant="secondary" color="neutral">
            Tap a photo to move it, remove it or make it your cover.
            {isFull && ' To add another, remove one first.'}
          </AppText>
        </View>
        {errorMessage && (
          <Notice
            tone="danger"
            message={errorMessage}
            action={{label: 'Retry all', onPress: () => failedUploads.forEach(retryUpload)}}
          />
        )}
        <PhotoGrid>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              label={`Photo ${index + 1}`}
              onPress={() => setSelectedId(photo.id)}
            />
          ))}
          {uploads.map((upload, index) => (
            <UploadTile
              key={upload.id}
              upload={upload}
              label={`photo ${photos.length + index + 1}`}
              onRetry={() => retryUpload(upload)}
              onRemove={() => removeUpload(upload)}
            />
          ))}
        </PhotoGrid>
      </ScrollBody>
      <BottomBar>{addButton}</BottomBar>
      {selectedPhoto && (
        <PhotoActionSheet venue={venue} photo={selectedPhoto} onClose={() => setSelectedId(null)} />
      )}
      <DiscardGuard
        hasUnsavedChanges={uploads.length > 0}
        message="Some of your photos haven’t uploaded yet."
      />
    </>
  );
}

function PhotosSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={26} width="30%" />
      <PhotoGrid>
        {Array.from({length: 6}, (_, index) => (
          <View key={index} />
        ))}
      </PhotoGrid>
    </Skeleton>
  );
}

export function ManagePhotosScreen({route}: ScreenProps<'ManagePhotos'>): ReactElement {
  const query = useVenueEditor(route.params.venueId);
  return (
    <Screen>
      <StackHeader title="Photos" />
      <QueryView query={query} skeleton={<PhotosSkeleton />}>
        {venue => <VenuePhotos venue={venue} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.md, paddingHorizontal: SPACING.gutter},
});
