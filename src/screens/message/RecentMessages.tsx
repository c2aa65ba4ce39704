import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MessageResponse} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {ListGroup} from '../../components/ListGroup';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {HIDDEN_LABEL} from '../../features/editor/labels';
import {formatPastDate} from '../../features/feed/feedLabels';
import {formatTime} from '../../features/time/formatters';
import {getUkDateTime} from '../../features/time/ukTime';
import {useUkNow} from '../../features/time/useUkNow';
import {SPACING} from '../../theme/tokens';
import {LinkHost} from '../activity/LinkHost';

function SentMessageRow({message}: {message: MessageResponse}): ReactElement {
  const now = useUkNow();
  const {date, time} = getUkDateTime(Date.parse(message.createdAt));
  return (
    <View style={styles.row}>
      <AppText variant="secondary" color="neutral">
        {formatPastDate(date, now.date)}, {formatTime(time)}
      </AppText>
      <AppText>{message.text}</AppText>
      {message.link !== null && <LinkHost link={message.link} />}
      {message.visibility === 'hidden' && (
        <Badge label={HIDDEN_LABEL} tone="danger" icon="eye-off-outline" />
      )}
    </View>
  );
}

/** Memoised, because the form renders on each keystroke. */
export const RecentMessages = memo(function RecentMessages({
  messages,
}: {
  messages: readonly MessageResponse[];
}): ReactElement {
  return (
    <View>
      <SeparatorLabel label="Recent messages" />
      <ListGroup>
        {messages.map(message => (
          <SentMessageRow key={message.id} message={message} />
        ))}
      </ListGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
