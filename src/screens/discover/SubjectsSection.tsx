import type {VenueSummary} from '../../api/generated';

export function SubjectsSection(_props: {venues: readonly VenueSummary[]}): null {
  return null;
}
