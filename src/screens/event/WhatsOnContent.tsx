import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {HorizontalList} from '../../components/HorizontalList';
import {QueryView} from '../../components/QueryView';
import {type ActiveArea, getRangeParameters} from '../../features/area/areaSlice';
import {groupEvents, type Period, PERIODS} from '../../features/events/eventGroups';
import {useAreaEvents} from '../../features/events/eventsApi';
import {useUkNow} from '../../features/time/useUkNow';
import {SPACING} from '../../theme/tokens';
import {EventGroupList} from './EventGroupList';
import {PERIOD_COPY} from './periodCopy';
import {WhatsOnEmptyState} from './WhatsOnEmptyState';

export function WhatsOnContent({area}: {area: ActiveArea}): ReactElement {
  const now = useUkNow();
  const query = useAreaEvents(getRangeParameters(area));
  const [selectedPeriod, setSelectedPeriod] = useState<Period>();

  const events = query.data?.items ?? [];
  const firstNonEmptyPeriod = PERIODS.find(option => groupEvents(events, option, now).length > 0);
  const period = selectedPeriod ?? firstNonEmptyPeriod ?? 'today';
  const groups = groupEvents(events, period, now);
  const emptyView = (
    <WhatsOnEmptyState
      area={area}
      period={period}
      suggestedPeriod={firstNonEmptyPeriod}
      onSelectPeriod={setSelectedPeriod}
    />
  );

  return (
    <>
      <View role="radiogroup" aria-label="When" style={styles.periods}>
        <HorizontalList gap={SPACING.sm}>
          {PERIODS.map(option => (
            <Chip
              key={option}
              role="radio"
              label={PERIOD_COPY[option].label}
              isSelected={option === period}
              onPress={() => setSelectedPeriod(option)}
            />
          ))}
        </HorizontalList>
      </View>
      <QueryView query={query} empty={{isEmpty: () => groups.length === 0, view: emptyView}}>
        {({items, totalCount}) => (
          <EventGroupList
            key={period}
            groups={groups}
            period={period}
            omittedCount={totalCount - items.length}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  periods: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm},
});
