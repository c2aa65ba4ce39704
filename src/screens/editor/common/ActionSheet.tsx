import {type ReactElement, type ReactNode, useState, useTransition} from 'react';
import {ActivityIndicator} from 'react-native';

import {getErrorMessage} from '../../../api/apiError';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import type {IconName} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {showToast} from '../../../features/toasts/toastSlice';
import {useAppDispatch} from '../../../store/hooks';
import {useTheme} from '../../../theme/useTheme';

interface SheetAction {
  label: string;
  icon: IconName;
  /** Makes the action destructive: it runs only once the user has confirmed. */
  confirmation?: {title: string; message: string};
  successMessage?: string;
  /** Can return a promise that rejects with an `ApiError`. */
  onPress: () => unknown;
}

export interface ActionSheetProps {
  title: string;
  /** False omits an action that does not apply. */
  actions: (SheetAction | false)[];
  onClose: () => void;
  /** A preview of the item that the actions apply to. */
  children?: ReactNode;
}

/** The confirmation replaces the list, since iOS cannot present a modal while it dismisses one. */
export function ActionSheet({title, actions, onClose, children}: ActionSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const [selectedAction, setSelectedAction] = useState<SheetAction | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isBusy, startTransition] = useTransition();

  function runAction({onPress, successMessage}: SheetAction): void {
    setErrorMessage(null);
    const result = onPress();
    startTransition(async () => {
      try {
        await result;
        if (successMessage !== undefined) {
          dispatch(showToast({message: successMessage}));
        }
        onClose();
      } catch (error) {
        setErrorMessage(getErrorMessage(error));
      }
    });
  }

  function selectAction(action: SheetAction): void {
    setSelectedAction(action);
    setErrorMessage(null);
    if (action.confirmation === undefined) {
      runAction(action);
    }
  }

  return (
    <Sheet isVisible title={selectedAction?.confirmation?.title ?? title} onClose={onClose}>
      {children}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {selectedAction?.confirmation ? (
        <>
          <AppText color="neutral">{selectedAction.confirmation.message}</AppText>
          <Button
            label={selectedAction.label}
            variant="danger"
            isBusy={isBusy}
            onPress={() => runAction(selectedAction)}
          />
          <Button label="Keep it" variant="plain" onPress={onClose} />
        </>
      ) : (
        <ListGroup>
          {actions
            .filter(action => action !== false)
            .map(action => (
              <ListRow
                key={action.label}
                icon={action.icon}
                title={action.label}
                tone={action.confirmation && 'danger'}
                trailing={
                  isBusy &&
                  action.label === selectedAction?.label && (
                    <ActivityIndicator color={colors.accent} aria-hidden />
                  )
                }
                onPress={isBusy ? undefined : () => selectAction(action)}
              />
            ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
