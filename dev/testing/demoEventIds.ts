import demoEvents from '../demo/events.json';

export function getDemoEventId(title: string): string {
  const eventId = demoEvents.find(event => event.title === title)?.id;
  if (eventId === undefined) {
    throw new Error(`no demo event has the title ${title}`);
  }
  return eventId;
}
