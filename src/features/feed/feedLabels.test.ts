import {buildFeedRows, getLinkHost, getReasonLabel} from './feedLabels';

it('groups items by UK day in summer time', () => {
  const items = [
    '2027-07-14T09:00:30Z',
    '2027-07-14T08:48:00Z',
    '2027-07-13T23:30:00Z',
    '2027-07-13T22:30:00Z',
    '2027-07-12T12:00:00Z',
  ].map(createdAt => ({createdAt}));

  const rows = buildFeedRows(items, {date: '2027-07-14', time: '10:00'});

  expect(rows.map(({heading, age, time}) => [heading, age ?? time])).toEqual([
    ['Today', 'Just now'],
    [null, '12 min ago'],
    [null, '9 h ago'],
    ['Yesterday', '11.30pm'],
    ['Mon 12 Jul', '1pm'],
  ]);
});

it.each([
  [{reason: 'savedVenue', event: {venueId: 'venue'}}, 'New at Aldwark House'],
  [{reason: 'savedVenue', event: {venueId: null}}, 'New from Aldwark House'],
  [{reason: 'savedArea', areaLabel: 'York'}, 'New near York'],
  [{reason: 'savedEvent'}, 'An event you saved'],
])('labels the reason of %j as "%s"', (item, expected) => {
  expect(getReasonLabel({...item, venueName: 'Aldwark House'})).toBe(expected);
});

it.each([
  ['https://www.example.org/a?b=c', 'example.org'],
  ['https://museum.example@other.example/', 'other.example'],
])('shows the host of %s as %s', (link, expected) => {
  expect(getLinkHost(link)).toBe(expected);
});
