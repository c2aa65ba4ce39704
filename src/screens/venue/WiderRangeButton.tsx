import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Button} from '../../components/Button';
import {setRadiusMiles} from '../../features/area/areaSlice';
import {formatRadiusMiles} from '../../features/area/distance';
import {type RangeSearch, useWiderRange} from '../../features/venues/useWiderRange';
import {useAppDispatch} from '../../store/hooks';

interface WiderRangeButtonProps {
  search: RangeSearch;
  resultCount: number;
  style?: StyleProp<ViewStyle>;
}

/** Appears only when the search has few results and a wider range has more. */
export function WiderRangeButton({
  search,
  resultCount,
  style,
}: WiderRangeButtonProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const range = useWiderRange(search, resultCount);
  if (range === null) {
    return null;
  }
  const hasResults = resultCount > 0;
  const countText = hasResults ? `${range.extraCount} more` : `Show ${range.extraCount}`;
  return (
    <Button
      label={`${countText} within ${formatRadiusMiles(range.miles)}`}
      icon="arrow-expand"
      variant={hasResults ? 'secondary' : 'primary'}
      onPress={() => dispatch(setRadiusMiles(range.miles))}
      style={style}
    />
  );
}
