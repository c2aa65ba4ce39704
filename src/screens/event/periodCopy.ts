import type {Period} from '../../features/events/eventGroups';

export const PERIOD_COPY: Record<Period, {label: string; emptyTitle: string; action: string}> = {
  today: {label: 'Today', emptyTitle: 'Nothing more on today', action: 'See today’s events'},
  weekend: {
    label: 'This weekend',
    emptyTitle: 'Nothing on this weekend',
    action: 'See this weekend',
  },
  upcoming: {label: 'Upcoming', emptyTitle: 'Nothing coming up', action: 'See upcoming events'},
  endingSoon: {label: 'Ending soon', emptyTitle: 'Nothing ends soon', action: 'See what ends soon'},
};
