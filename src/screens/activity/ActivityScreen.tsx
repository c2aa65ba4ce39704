import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {TabHeader} from '../../components/TabHeader';
import {markAllItemsRead} from '../../features/feed/readActions';
import {useFeed} from '../../features/feed/useFeed';
import {selectSavedItems} from '../../features/saves/selectors';
import {selectCurrentUserId} from '../../features/session/sessionSlice';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {SPACING} from '../../theme/tokens';
import {FeedList} from './FeedList';

export function ActivityScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isSignedIn = useAppSelector(selectCurrentUserId) !== null;
  const isFollowing = useAppSelector(selectSavedItems).some(item => item.kind !== 'event');
  const feed = useFeed();

  const markAllButton = feed.unreadCount > 0 && (
    <Button
      label="Mark all read"
      variant="plain"
      onPress={() => dispatch(markAllItemsRead(feed.items))}
      style={styles.markAllButton}
    />
  );
  const emptyState = (
    <EmptyState
      icon="bell-outline"
      title="Nothing here yet"
      message={
        isFollowing
          ? 'New events and messages from your saved venues and areas will appear here.'
          : 'Save venues or areas to fill your feed.'
      }>
      <Button
        label="Find venues nearby"
        onPress={() => navigation.navigate('Tabs', {screen: 'Discover'})}
      />
    </EmptyState>
  );
  return (
    <Screen>
      <TabHeader title="Activity" trailing={markAllButton} />
      {isSignedIn ? (
        <QueryView
          query={feed.firstPageQuery}
          empty={{isEmpty: page => page.items.length === 0, view: emptyState}}>
          {() => <FeedList feed={feed} />}
        </QueryView>
      ) : (
        <ScrollBody>
          <EmptyState
            icon="bell-outline"
            title="Hear what’s new"
            message="Sign in to get new events and messages from the venues and areas you save.">
            <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  markAllButton: {maxWidth: '55%', marginRight: -SPACING.md, marginVertical: -SPACING.xxs},
});
