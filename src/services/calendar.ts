export interface CalendarEntry {
  title: string;
  notes: string;
  location: string;
  url: string;
  startsAt: Date;
  endsAt: Date;
  isAllDay: boolean;
}

export interface CalendarService {
  /** Presents the system's own event form, prefilled with `entry`. Rejects when it is unavailable. */
  presentEntryForm(entry: CalendarEntry): Promise<void>;
}
