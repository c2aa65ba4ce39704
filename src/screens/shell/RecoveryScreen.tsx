import type {ReactElement} from 'react';

import {baseApi} from '../../api/baseApi';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {clearCacheEntries} from '../../features/offline/cacheIndexSlice';
import {clearConfirmedSaves} from '../../features/saves/confirmedSavesSlice';
import {requestSaveRefresh} from '../../features/saves/saveSyncSlice';
import {useAppDispatch} from '../../store/hooks';

export function RecoveryScreen({onRestart}: {onRestart: () => void}): ReactElement {
  const dispatch = useAppDispatch();

  // A cached response can be the cause, and would crash the restarted screens again.
  function restartWithoutCache(): void {
    dispatch(clearCacheEntries());
    dispatch(baseApi.util.resetApiState());
    dispatch(clearConfirmedSaves());
    dispatch(requestSaveRefresh());
    onRestart();
  }

  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon="lifebuoy"
          title="Something went wrong"
          message="Portico hit a problem. Everything you’ve saved is safe.">
          <Button label="Start again" icon="refresh" onPress={restartWithoutCache} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
