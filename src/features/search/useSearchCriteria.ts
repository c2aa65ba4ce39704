import {useMemo} from 'react';

import {useAppSelector} from '../../store/hooks';
import {useUkNow} from '../time/useUkNow';
import type {SearchCriteria} from './criteria';
import {selectCriteria} from './criteriaSlice';

/** The stored criteria, without a `visitDate` that has passed. */
export function useSearchCriteria(): SearchCriteria {
  const criteria = useAppSelector(selectCriteria);
  const today = useUkNow().date;
  const isExpired = criteria.visitDate !== null && criteria.visitDate < today;
  return useMemo(
    () => (isExpired ? {...criteria, visitDate: null} : criteria),
    [criteria, isExpired],
  );
}
