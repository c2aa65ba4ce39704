import type {ReactElement} from 'react';

import type {ActiveArea} from '../../features/area/areaSlice';
import {buildAttributeSearch, hasHoursFilter} from '../../features/search/criteria';
import {useSearchCriteria} from '../../features/search/useSearchCriteria';
import {useDebouncedValue} from '../../features/time/useDebouncedValue';
import {WiderRangeButton} from '../venue/WiderRangeButton';

interface WiderSearchButtonProps {
  area: ActiveArea;
  resultCount: number;
}

/** `WiderRangeButton` for the current criteria. It sends no request until typing pauses. */
export function WiderSearchButton({
  area,
  resultCount,
}: WiderSearchButtonProps): ReactElement | null {
  const criteria = useSearchCriteria();
  if (useDebouncedValue(criteria.text) !== criteria.text) {
    return null;
  }
  const search = {
    ...buildAttributeSearch(area, criteria),
    open: criteria.open === 'any' ? undefined : criteria.open,
    openDate: criteria.visitDate ?? undefined,
  };
  const includesUnconfirmed =
    resultCount === 0 && (hasHoursFilter(criteria) || criteria.freeAdmission || criteria.stepFree);
  return (
    <WiderRangeButton
      search={search}
      resultCount={resultCount}
      includesUnconfirmed={includesUnconfirmed}
    />
  );
}
