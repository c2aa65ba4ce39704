import type {CalendarEntry, CalendarService} from '../../src/services/calendar';

export interface FakeCalendar extends CalendarService {
  presentedEntries: CalendarEntry[];
}

export function createFakeCalendar(): FakeCalendar {
  const presentedEntries: CalendarEntry[] = [];
  return {
    presentedEntries,
    async presentEntryForm(entry) {
      presentedEntries.push(entry);
    },
  };
}
