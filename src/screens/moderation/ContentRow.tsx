import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ContentType} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {CONTENT_TYPE_LABELS, type ContentItem} from '../../features/moderation/contentItems';
import {moderationApi} from '../../features/moderation/moderationApi';
import {useModerationRequest} from '../../features/moderation/useModerationRequest';
import {RADII, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';
import {COMPACT_THUMBNAIL_SIZE} from '../venue/CompactVenueRow';
import {RowAction} from './RowAction';

export const CONTENT_TYPE_ICONS: Record<ContentType, IconName> = {
  venue: 'bank-outline',
  event: 'calendar-blank-outline',
  photo: 'image-outline',
  feature: 'image-frame',
  message: 'bullhorn-outline',
};

/** Hides or restores in one press, since the same row reverses it. */
export function ContentRow({item}: {item: ContentItem}): ReactElement {
  const styles = useStyles();
  const {targetType, targetId, title, subtitle, imageUrl} = item;
  const isHidden = item.visibility === 'hidden';
  const [hideContent] = moderationApi.useHideContentMutation();
  const [restoreContent] = moderationApi.useRestoreContentMutation();
  const {sendRequest, status, errorMessage} = useModerationRequest(
    () => (isHidden ? restoreContent : hideContent)({contentTarget: {targetType, targetId}}),
    `${CONTENT_TYPE_LABELS[targetType]} ${isHidden ? 'restored' : 'hidden'}`,
  );
  return (
    <Card>
      <View style={styles.row}>
        {imageUrl ? (
          <View aria-hidden>
            <Image source={imageUrl} style={styles.thumbnail} />
          </View>
        ) : (
          <View style={styles.thumbnail}>
            <Icon name={CONTENT_TYPE_ICONS[targetType]} size={22} color="accent" />
          </View>
        )}
        <View style={styles.text}>
          {isHidden && (
            <AppText variant="overline" color="warning">
              Hidden
            </AppText>
          )}
          <AppText variant={targetType === 'message' ? 'secondaryStrong' : 'label'}>
            {title}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="secondary" color="neutral">
              {subtitle}
            </AppText>
          )}
        </View>
        <RowAction
          label={isHidden ? 'Restore' : 'Hide'}
          targetName={title}
          color={isHidden ? 'accent' : 'danger'}
          isBusy={status === 'pending'}
          onPress={sendRequest}
        />
      </View>
      {errorMessage !== undefined && (
        <Notice tone="danger" message={errorMessage} style={styles.error} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  thumbnail: {
    width: COMPACT_THUMBNAIL_SIZE,
    height: COMPACT_THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.accentTint,
  },
  text: {flex: 1},
  error: {margin: SPACING.md, marginTop: 0},
}));
