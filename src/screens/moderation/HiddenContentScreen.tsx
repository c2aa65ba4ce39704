import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {buildHiddenItem} from '../../features/moderation/contentItems';
import {moderationApi, QUEUE_QUERY_OPTIONS} from '../../features/moderation/moderationApi';
import {useQueryState} from '../../features/offline/useQueryState';
import type {ScreenProps} from '../../navigation/routes';
import {ContentRow} from './ContentRow';
import {ModerationList} from './ModerationList';

export function HiddenContentScreen({navigation}: ScreenProps<'HiddenContent'>): ReactElement {
  const query = useQueryState(
    moderationApi.useListHiddenContentQuery(undefined, QUEUE_QUERY_OPTIONS),
  );
  const emptyView = (
    <EmptyState
      icon="eye-outline"
      title="Nothing is hidden"
      message="Anything that a moderator hides is kept here, ready to restore.">
      <Button label="Back to Moderation" variant="secondary" onPress={navigation.goBack} />
    </EmptyState>
  );
  return (
    <Screen>
      <StackHeader title="Hidden content" />
      <QueryView query={query} empty={{isEmpty: ({items}) => items.length === 0, view: emptyView}}>
        {({items}) => (
          <ModerationList
            items={items}
            getKey={content => content.targetId}
            renderItem={content => <ContentRow item={buildHiddenItem(content)} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
