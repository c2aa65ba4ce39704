import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {EditorPhoto} from '../../../api/generated';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {ProgressBar} from '../../../components/ProgressBar';
import {Touchable} from '../../../components/Touchable';
import type {PhotoUpload} from '../../../features/editor/usePhotoUploads';
import {RADII, SIZES, SPACING} from '../../../theme/tokens';
import {createThemedStyles} from '../../../theme/useTheme';

const COVER_BADGE = {icon: 'star', label: 'Cover'} as const;
const HIDDEN_BADGE = {icon: 'eye-off-outline', label: 'Hidden'} as const;

function TileImage({uri}: {uri: string}): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image source={uri} style={StyleSheet.absoluteFill} />
    </View>
  );
}

function TileCaption({text}: {text: string}): ReactElement {
  return (
    <AppText variant="caption" color="onFill" maxFontSizeMultiplier={1.3}>
      {text}
    </AppText>
  );
}

interface PhotoTileProps {
  photo: EditorPhoto;
  label: string;
  onPress: () => void;
}

export function PhotoTile({photo, label, onPress}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const isHidden = photo.visibility === 'hidden';
  const badge = isHidden ? HIDDEN_BADGE : photo.isCover && COVER_BADGE;
  return (
    <Touchable
      aria-label={badge ? `${label}, ${badge.label}` : label}
      onPress={onPress}
      style={StyleSheet.absoluteFill}>
      <TileImage uri={photo.thumbnailUrl} />
      {isHidden && <View style={styles.scrim} />}
      {badge && (
        <View style={styles.badge}>
          <Icon name={badge.icon} size={14} color="onFill" />
          <TileCaption text={badge.label} />
        </View>
      )}
    </Touchable>
  );
}

interface UploadTileProps {
  upload: PhotoUpload;
  label: string;
  onRetry: () => void;
  onRemove: () => void;
}

export function UploadTile({upload, label, onRetry, onRemove}: UploadTileProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <TileImage uri={upload.photo.uri} />
      {upload.errorMessage === null ? (
        <View style={[styles.scrim, styles.progress]}>
          <TileCaption text={`${Math.round(upload.progressRatio * 100)}%`} />
          <ProgressBar ratio={upload.progressRatio} accessibilityLabel={`Uploading ${label}`} />
        </View>
      ) : (
        <View style={styles.scrim}>
          <IconButton
            icon="close"
            variant="plain"
            color="onFill"
            accessibilityLabel={`Discard ${label}`}
            onPress={onRemove}
            style={styles.discard}
          />
          <Touchable aria-label={`Retry ${label}`} onPress={onRetry} style={styles.retry}>
            <Icon name="refresh" size={18} color="onFill" />
            <TileCaption text="Retry" />
          </Touchable>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {flex: 1, justifyContent: 'space-between', backgroundColor: colors.scrim},
  progress: {alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.md},
  discard: {alignSelf: 'flex-end'},
  retry: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.dangerFill,
  },
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
    backgroundColor: colors.scrim,
  },
}));
