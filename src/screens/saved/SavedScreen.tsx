import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {TabHeader} from '../../components/TabHeader';
import {selectCurrentUserId} from '../../features/session/sessionSlice';
import {useAppNavigation} from '../../navigation/routes';
import {useAppSelector} from '../../store/hooks';
import {SavedSegments} from './SavedSegments';

export function SavedScreen(): ReactElement {
  const navigation = useAppNavigation();
  const userId = useAppSelector(selectCurrentUserId);
  return (
    <Screen>
      <TabHeader title="Saved" />
      {userId === null ? (
        <ScrollBody>
          <EmptyState
            icon="heart-outline"
            title="Keep your favourites here"
            message="Sign in to save venues, areas and events, and find them with no signal.">
            <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
          </EmptyState>
        </ScrollBody>
      ) : (
        <SavedSegments />
      )}
    </Screen>
  );
}
