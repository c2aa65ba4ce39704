import {showToast} from '../../../features/toasts/toastSlice';
import {useAppNavigation} from '../../../navigation/routes';
import {useAppDispatch} from '../../../store/hooks';

/** Returns the function that leaves a saved form, and confirms the save. */
export function useCloseWithToast(): (message: string) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return message => {
    dispatch(showToast({message}));
    navigation.goBack();
  };
}
