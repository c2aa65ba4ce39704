import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {CoverImage, type CoverSource} from '../../../components/CoverImage';
import {IconButton} from '../../../components/IconButton';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import type {EventValues} from '../../../features/editor/eventSchema';
import {pickPhotos} from '../../../features/editor/pickPhotos';
import {useAppDispatch} from '../../../store/hooks';
import {SPACING} from '../../../theme/tokens';

/** `storedCover.url` is the image that the event keeps unless the user changes it. */
export function EventImageField({storedCover}: {storedCover: CoverSource}): ReactElement {
  const dispatch = useAppDispatch();
  const {value: imageChange, onChange: setImageChange} = useController<EventValues, 'imageChange'>({
    name: 'imageChange',
  }).field;
  const url = imageChange === 'remove' ? null : (imageChange?.uri ?? storedCover.url);

  async function pickImage(): Promise<void> {
    const [photo] = await dispatch(pickPhotos(1));
    if (photo !== undefined) {
      setImageChange(photo);
    }
  }

  return (
    <ListGroup>
      {url !== null && (
        <View>
          <CoverImage {...storedCover} isWide url={url} height={160} />
          <IconButton
            icon="close"
            variant="overlay"
            accessibilityLabel="Remove image"
            onPress={() => setImageChange('remove')}
            style={styles.remove}
          />
        </View>
      )}
      <ListRow
        icon="image-plus-outline"
        title={url === null ? 'Add an image' : 'Change image'}
        subtitle={url === null ? 'Optional' : null}
        onPress={pickImage}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  remove: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
});
