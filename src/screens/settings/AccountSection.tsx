import type {ReactElement} from 'react';

import {getErrorMessage} from '../../api/apiError';
import type {UserResponse} from '../../api/generated';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {SwitchRow} from '../../components/SwitchRow';
import {sessionApi} from '../../features/session/sessionApi';
import {showToast} from '../../features/toasts/toastSlice';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';

export function AccountSection({user}: {user: UserResponse}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [updateMe, {isLoading, originalArgs}] = sessionApi.useUpdateMeMutation();
  const {notificationsOn} = isLoading && originalArgs ? originalArgs.userUpdate : user;

  async function setNotificationsOn(isOn: boolean): Promise<void> {
    const {error} = await updateMe({userUpdate: {notificationsOn: isOn}});
    if (error) {
      dispatch(showToast({message: `Couldn’t change notifications. ${getErrorMessage(error)}`}));
    }
  }

  return (
    <>
      <SeparatorLabel label="Account" />
      <ListGroup>
        <SwitchRow
          icon="bell-outline"
          title="Notifications"
          subtitle="New events and messages"
          value={notificationsOn}
          onValueChange={setNotificationsOn}
        />
        <ListRow
          icon="lock-outline"
          title={user.hasPassword ? 'Change password' : 'Set a password'}
          subtitle="Sign in without a link"
          onPress={() => navigation.navigate('Password')}
        />
      </ListGroup>
    </>
  );
}
