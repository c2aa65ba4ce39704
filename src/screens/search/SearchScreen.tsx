import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';

export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Search" />
    </Screen>
  );
}
