import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {selectActiveArea} from '../../features/area/areaSlice';
import {useAppSelector} from '../../store/hooks';
import {AreaPrompt} from '../area/AreaPrompt';
import {WhatsOnContent} from './WhatsOnContent';

export function WhatsOnScreen(): ReactElement {
  const area = useAppSelector(selectActiveArea);
  return (
    <Screen>
      <StackHeader title={area === null ? 'What’s on' : `What’s on near ${area.label}`} />
      {area === null ? <AreaPrompt /> : <WhatsOnContent area={area} />}
    </Screen>
  );
}
