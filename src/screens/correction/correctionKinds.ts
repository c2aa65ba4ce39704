import type {VenueResponse} from '../../api/generated';

export const CORRECTION_KINDS = {
  hours: {
    icon: 'clock-outline',
    title: 'Opening hours',
    subtitle: 'Missing or out of date',
  },
  website: {icon: 'web', title: 'Website', subtitle: 'Missing or wrong'},
  closed: {icon: 'door-closed-lock', title: 'Closed for good', subtitle: 'It won’t be reopening'},
  duplicate: {icon: 'content-duplicate', title: 'Duplicate', subtitle: 'It’s listed twice'},
  other: {
    icon: 'comment-text-outline',
    title: 'Something else',
    subtitle: 'Name, address, price or access',
  },
} as const;

export type CorrectionKind = keyof typeof CORRECTION_KINDS;

export interface CorrectionFormProps {
  title: string;
  venue: VenueResponse;
  onSent: () => void;
}

export const SUBMIT_LABEL = 'Send suggestion';
