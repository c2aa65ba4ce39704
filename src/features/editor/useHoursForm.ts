import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';

import type {OpeningRules} from '../../api/generated';
import {useUkNow} from '../time/useUkNow';
import {hoursSchema, type HoursValues} from './hoursSchema';
import {buildHoursValues} from './hoursValues';

export type HoursFormState = UseFormReturn<HoursValues, unknown, OpeningRules>;

export function useHoursForm(initialRules: OpeningRules | null): HoursFormState {
  const today = useUkNow().date;
  return useForm({
    mode: 'onChange',
    resolver: zodResolver(hoursSchema),
    defaultValues: buildHoursValues(initialRules, today),
  });
}
