import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Button} from '../../components/Button';
import {setRadiusMiles} from '../../features/area/areaSlice';
import {formatRadiusMiles} from '../../features/area/distance';
import {
  getNextRadiusMiles,
  type RangeSearch,
  useWiderRange,
} from '../../features/venues/useWiderRange';
import {useAppDispatch} from '../../store/hooks';

interface WiderRangeButtonProps {
  search: RangeSearch;
  resultCount: number;
  /** Also offers the next range when no venue is known to match, since unconfirmed ones may. */
  includesUnconfirmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Appears when the search has few results and a wider range has more. */
export function WiderRangeButton({
  search,
  resultCount,
  includesUnconfirmed = false,
  style,
}: WiderRangeButtonProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const range = useWiderRange(search, resultCount);
  const hasResults = resultCount > 0;
  const miles =
    range?.miles ?? (includesUnconfirmed ? getNextRadiusMiles(search.miles) : undefined);
  if (miles === undefined) {
    return null;
  }

  function formatCount(count: number): string {
    if (hasResults) {
      return `${count} more`;
    }
    return includesUnconfirmed ? `${count} confirmed` : `Show ${count}`;
  }

  return (
    <Button
      label={`${range ? formatCount(range.extraCount) : 'Search'} within ${formatRadiusMiles(miles)}`}
      icon="arrow-expand"
      variant={hasResults ? 'secondary' : 'primary'}
      onPress={() => dispatch(setRadiusMiles(miles))}
      style={style}
    />
  );
}
