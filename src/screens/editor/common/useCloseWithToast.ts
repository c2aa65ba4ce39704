import {StackActions} from '@react-navigation/native';

import {showToast} from '../../../features/toasts/toastSlice';
import {useAppNavigation} from '../../../navigation/routes';
import {useAppDispatch} from '../../../store/hooks';

/** Returns the function that leaves a saved form, and confirms the save. */
export function useCloseWithToast(): (message: string) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return message => {
    dispatch(showToast({message}));
    // Without `target`, this would close a screen that opened above the form during the save.
    navigation.dispatch({...StackActions.pop(), target: navigation.getState().key});
  };
}
