import type {ReactElement} from 'react';

import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {TabHeader} from '../../components/TabHeader';
import {useAppNavigation} from '../../navigation/routes';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollBody>
        <ListGroup>
          <ListRow
            icon="information-outline"
            title="About Portico"
            subtitle="Your data and our sources"
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}
