import type {Coordinates} from '../../services/location';
import {useAppSelector} from '../../store/hooks';
import {selectActiveArea} from './areaSlice';
import {formatDistanceMiles, getDistanceMiles} from './distance';

/** The distance from the active area to `point`, or null when no area is set. */
export function useDistanceLabel(point: Coordinates): string | null {
  const area = useAppSelector(selectActiveArea);
  return area && formatDistanceMiles(getDistanceMiles(area, point));
}
