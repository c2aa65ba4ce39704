import type {ReactElement} from 'react';

import type {FeedItemResponse} from '../../api/generated';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {useAppNavigation} from '../../navigation/routes';

interface MessageOptionsSheetProps {
  item: FeedItemResponse;
  onClose: () => void;
}

export function MessageOptionsSheet({item, onClose}: MessageOptionsSheetProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Sheet isVisible title="This message" onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="bank-outline"
          title={item.venueName}
          subtitle="You got this because you saved it"
          onPress={() => {
            onClose();
            navigation.navigate('Venue', {venueId: item.venueId});
          }}
        />
        <ListRow
          icon="flag-outline"
          tone="danger"
          title="Report this message"
          onPress={() => {
            onClose();
            navigation.navigate('Report', {messageId: item.refId});
          }}
        />
      </ListGroup>
    </Sheet>
  );
}
