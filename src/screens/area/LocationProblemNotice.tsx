import type {ReactElement} from 'react';

import {Notice} from '../../components/Notice';
import type {LocationProblem} from '../../features/area/locateDevice';
import {useServices} from '../../services/ServicesProvider';

const MESSAGES: Record<LocationProblem, string> = {
  denied: 'Location is off for Portico, so choose a place instead.',
  unavailable: 'We couldn’t find where you are, so choose a place instead.',
  outsideUk: 'You seem to be abroad. Only UK places are covered.',
};

export function LocationProblemNotice({problem}: {problem: LocationProblem}): ReactElement {
  const {links} = useServices();
  const settingsAction = {label: 'Open settings', onPress: links.openSystemSettings};
  return (
    <Notice
      icon="map-marker-off-outline"
      message={MESSAGES[problem]}
      action={problem === 'denied' ? settingsAction : undefined}
    />
  );
}
