import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import type {OpenStatus} from '../../features/hours/openStatus';

const TEXT_STYLES = {
  row: {headline: 'secondaryStrong', detail: 'secondary', detailColor: 'neutral'},
  page: {headline: 'label', detail: 'label', detailColor: 'text'},
} as const;

interface OpenStatusTextProps {
  status: OpenStatus;
  size?: keyof typeof TEXT_STYLES;
}

export function OpenStatusText({status, size = 'row'}: OpenStatusTextProps): ReactElement {
  const {headline, detail, detailColor} = TEXT_STYLES[size];
  return (
    <AppText variant={detail} color={detailColor}>
      <AppText variant={status.kind === 'unknown' ? detail : headline} color={status.tone}>
        {status.headline}
      </AppText>
      {status.detail !== undefined && ` · ${status.detail}`}
    </AppText>
  );
}
