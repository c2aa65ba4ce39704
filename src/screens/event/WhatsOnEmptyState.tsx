import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {type ActiveArea, setRadiusMiles} from '../../features/area/areaSlice';
import {formatRadiusMiles} from '../../features/area/distance';
import type {Period} from '../../features/events/eventGroups';
import {getNextRadiusMiles} from '../../features/venues/useWiderRange';
import {useAppNavigation} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {PERIOD_COPY} from './periodCopy';

interface WhatsOnEmptyStateProps {
  area: ActiveArea;
  period: Period;
  /** Undefined when every period is empty. */
  suggestedPeriod: Period | undefined;
  onSelectPeriod: (period: Period) => void;
}

export function WhatsOnEmptyState({
  area,
  period,
  suggestedPeriod,
  onSelectPeriod,
}: WhatsOnEmptyStateProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const range = formatRadiusMiles(area.radiusMiles);
  if (suggestedPeriod === undefined) {
    const widerMiles = getNextRadiusMiles(area.radiusMiles);
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title="No events here yet"
        message={`No venue has posted an event within ${range} of here.`}>
        {widerMiles !== undefined && (
          <Button
            label={`Search within ${formatRadiusMiles(widerMiles)}`}
            icon="arrow-expand"
            onPress={() => dispatch(setRadiusMiles(widerMiles))}
          />
        )}
        <Button
          label="Choose another area"
          variant="plain"
          onPress={() => navigation.navigate('AreaPicker')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="calendar-search"
      title={PERIOD_COPY[period].emptyTitle}
      message={`There are other events within ${range} of here.`}>
      <Button
        label={PERIOD_COPY[suggestedPeriod].action}
        onPress={() => onSelectPeriod(suggestedPeriod)}
      />
    </EmptyState>
  );
}
