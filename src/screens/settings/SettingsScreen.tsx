import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {TabHeader} from '../../components/TabHeader';
import {selectCurrentUser} from '../../features/session/sessionSlice';
import {useAppNavigation} from '../../navigation/routes';
import {useAppSelector} from '../../store/hooks';
import {SPACING} from '../../theme/tokens';
import {AccountCard} from './AccountCard';
import {AccountSection} from './AccountSection';
import {DeleteAccountRow} from './DeleteAccountRow';
import {ManagementSection} from './ManagementSection';
import {SignOutRow} from './SignOutRow';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const user = useAppSelector(selectCurrentUser);
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollBody>
        <AccountCard user={user} />
        {user && <ManagementSection user={user} />}
        {user && <AccountSection user={user} />}
        <SeparatorLabel label="Portico" />
        <ListGroup>
          <ListRow
            icon="message-text-outline"
            title="Send feedback"
            subtitle="Ideas or problems"
            onPress={() => navigation.navigate('Feedback')}
          />
          <ListRow
            icon="information-outline"
            title="About Portico"
            subtitle="Your data and our sources"
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
        {user && (
          <View style={styles.destructiveActions}>
            <ListGroup key={user.id}>
              <SignOutRow userId={user.id} />
              <DeleteAccountRow user={user} />
            </ListGroup>
          </View>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  destructiveActions: {marginTop: SPACING.section},
});
