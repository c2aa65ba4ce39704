import type {Admission, Availability} from '../../api/generated';

export const ACCESS_FACILITIES = [
  {field: 'stepFree', label: 'Step-free access', icon: 'wheelchair-accessibility'},
  {field: 'accessibleToilet', label: 'Accessible toilet', icon: 'toilet'},
  {field: 'hearingLoop', label: 'Hearing loop', icon: 'ear-hearing-loop'},
  {field: 'blueBadgeParking', label: 'Blue Badge parking', icon: 'parking'},
] as const;

export const AVAILABILITY_LABELS: Record<Availability, string> = {
  yes: 'Yes',
  no: 'No',
  unknown: 'Not known',
};

export const ADMISSION_LABELS: Record<Admission, string> = {
  free: 'Free to visit',
  paid: 'Paid entry',
  unknown: 'Admission not known',
};
