export const PRIVACY_NOTES = [
  {
    icon: 'crosshairs-gps',
    title: 'Your location',
    text: 'We round it to about 100 metres and use it to search. We keep it only if you save that area. Google draws the maps, so it sees which part of the map you view.',
  },
  {
    icon: 'cellphone',
    title: 'On this phone',
    text: 'Your last two areas, your recent searches and the pages you’ve viewed, so that Portico works with no signal.',
  },
  {
    icon: 'account-outline',
    title: 'If you sign in',
    text: 'Your e-mail address, what you save, your activity feed and anything you send us. Deleting your account removes them, and unlinks you from your feedback and corrections.',
  },
  {
    icon: 'bug-outline',
    title: 'Crash reports',
    text: 'If Portico crashes, Sentry receives a technical report with nothing about you in it. There are no adverts or trackers.',
  },
] as const;
