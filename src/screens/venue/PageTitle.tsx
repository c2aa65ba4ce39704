import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {MAX_FONT_SCALES} from '../../theme/tokens';

const MAX_FULL_SIZE_LENGTH = 50;

/** The heading of a venue or event page. A long one is set smaller. */
export function PageTitle({title}: {title: string}): ReactElement {
  const variant = title.length > MAX_FULL_SIZE_LENGTH ? 'cardTitle' : 'pageTitle';
  return (
    <AppText role="heading" variant={variant} maxFontSizeMultiplier={MAX_FONT_SCALES.title}>
      {title}
    </AppText>
  );
}
