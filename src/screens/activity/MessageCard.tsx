import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {FeedMessage, VenueSummary} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {getLinkHost} from '../../features/feed/feedLabels';
import {SIZES, SPACING} from '../../theme/tokens';
import {FeedCard} from './FeedCard';
import {LinkHost} from './LinkHost';

interface MessageCardProps {
  venue: Pick<VenueSummary, 'id' | 'name' | 'subject' | 'thumbnailUrl'>;
  message: FeedMessage;
  timeLabel: string;
  isUnread: boolean;
  onPress?: () => void;
  onOpenOptions?: () => void;
}

export function MessageCard({
  venue,
  message: {text, link},
  timeLabel,
  onOpenOptions,
  ...cardProps
}: MessageCardProps): ReactElement {
  return (
    <FeedCard
      cover={{id: venue.id, subject: venue.subject, url: venue.thumbnailUrl}}
      reason={`From ${venue.name}`}
      spokenParts={[text, link && `opens ${getLinkHost(link)}`, timeLabel]}
      accessory={
        onOpenOptions && (
          <IconButton
            icon="dots-horizontal"
            variant="plain"
            accessibilityLabel={`Options for this message from ${venue.name}`}
            onPress={onOpenOptions}
          />
        )
      }
      {...cardProps}>
      <AppText>{text}</AppText>
      <View style={styles.footer}>
        {link !== null && <LinkHost link={link} />}
        <AppText variant="secondary" color="neutral">
          {timeLabel}
        </AppText>
      </View>
    </FeedCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginRight: SIZES.touchTarget - SPACING.lg,
  },
});
