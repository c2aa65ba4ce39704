import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {ActiveArea} from '../../features/area/areaSlice';
import {formatRadiusMiles} from '../../features/area/distance';
import type {Period} from '../../features/events/eventGroups';
import {useAppNavigation} from '../../navigation/routes';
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
  const navigation = useAppNavigation();
  const range = formatRadiusMiles(area.radiusMiles);
  if (suggestedPeriod === undefined) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title="No events here yet"
        message={`No venue has posted an event within ${range} of here.`}>
        <Button label="Choose another area" onPress={() => navigation.navigate('AreaPicker')} />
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
