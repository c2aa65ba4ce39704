import {useState} from 'react';

import {useServices} from '../../services/ServicesProvider';

/** The id of the record that a form creates. It is constant, so a retry creates no duplicate. */
export function useClientId(): string {
  const {generateUuid} = useServices();
  return useState(generateUuid)[0];
}
