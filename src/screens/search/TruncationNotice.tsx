import type {ReactElement} from 'react';

import {Notice} from '../../components/Notice';
import type {Truncation} from '../../features/search/useSearchResults';

export function TruncationNotice({returnedCount, totalCount}: Truncation): ReactElement {
  const counts = `${returnedCount.toLocaleString('en-GB')} of ${totalCount.toLocaleString('en-GB')}`;
  return (
    <Notice
      tone="neutral"
      icon="information-outline"
      message={`Results are from the nearest ${counts} venues. Add a name or a type to search the rest.`}
    />
  );
}
