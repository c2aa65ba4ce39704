import type {
  ContentSummary,
  ContentTarget,
  ContentType,
  EditorVenue,
  MessageResponse,
  Visibility,
} from '../../api/generated';
import {FEATURE_KINDS} from '../events/featureLabels';
import {formatDaysAgo} from '../time/formatDaysAgo';
import {formatDate} from '../time/formatters';
import {joinDetails} from '../venues/labels';

export const CONTENT_TYPE_LABELS: Record<ContentType, string> = {
  venue: 'Venue',
  event: 'Event',
  photo: 'Photo',
  feature: 'Tour or exhibition',
  message: 'Message',
};

/** Anything that a moderator can hide or restore. */
export interface ContentItem extends ContentTarget {
  title: string;
  subtitle: string;
  imageUrl?: string | null;
  visibility: Visibility;
}

export function buildHiddenItem(content: ContentSummary): ContentItem {
  const {targetType, targetId, imageUrl} = content;
  const typeLabel = CONTENT_TYPE_LABELS[targetType];
  return {
    targetType,
    targetId,
    imageUrl,
    title: content.title ?? content.text ?? typeLabel,
    subtitle: joinDetails(
      targetType !== 'photo' && typeLabel,
      targetType === 'venue' ? content.venueTown : content.venueName,
    ),
    visibility: 'hidden',
  };
}

export function buildVenueItem(venue: EditorVenue): ContentItem {
  return {
    targetType: 'venue',
    targetId: venue.id,
    title: venue.name,
    subtitle: 'The page and everything on it',
    visibility: venue.status,
  };
}

/** The venue's content as list rows. A string is the heading of a group that has items. */
export function listContentRows(
  venue: EditorVenue,
  messages: MessageResponse[],
  today: string,
): (string | ContentItem)[] {
  const itemsByHeading: Record<string, ContentItem[]> = {
    Events: venue.events.map(event => ({
      targetType: 'event',
      targetId: event.id,
      title: event.title,
      subtitle: joinDetails(
        formatDate(event.startDate, 'd MMM yyyy'),
        event.status === 'cancelled' && 'Cancelled',
      ),
      imageUrl: event.thumbnailUrl,
      visibility: event.visibility,
    })),
    Photos: venue.photos.map((photo, index) => ({
      targetType: 'photo',
      targetId: photo.id,
      title: `Photo ${index + 1}`,
      subtitle: photo.isCover ? 'Cover' : '',
      imageUrl: photo.thumbnailUrl,
      visibility: photo.visibility,
    })),
    'Tours and exhibitions': venue.features.map(feature => ({
      targetType: 'feature',
      targetId: feature.id,
      title: feature.title,
      subtitle: FEATURE_KINDS[feature.kind].label,
      visibility: feature.visibility,
    })),
    Messages: messages.map(message => ({
      targetType: 'message',
      targetId: message.id,
      title: message.text,
      subtitle: joinDetails(`Sent ${formatDaysAgo(message.createdAt, today)}`, message.link),
      visibility: message.visibility,
    })),
  };
  return Object.entries(itemsByHeading).flatMap(([heading, items]) =>
    items.length > 0 ? [heading, ...items] : [],
  );
}
