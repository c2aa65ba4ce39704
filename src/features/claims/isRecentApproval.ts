import type {ClaimResponse} from '../../api/generated';
import {countDaysBetween, getUkDateTime} from '../time/ukTime';

const RECENT_APPROVAL_DAY_COUNT = 7;

export function isRecentApproval({state, decidedAt}: ClaimResponse, today: string): boolean {
  return (
    state === 'approved' &&
    decidedAt !== null &&
    countDaysBetween(getUkDateTime(Date.parse(decidedAt)).date, today) < RECENT_APPROVAL_DAY_COUNT
  );
}
