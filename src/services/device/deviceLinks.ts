import {Linking, Platform, Share} from 'react-native';

import type {Destination, LinkService} from '../links';

function buildDirectionsUrl({lat, lng, name}: Destination): string {
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lng}`;
  }
  // Parentheses delimit the label of a geo URI.
  return `geo:0,0?q=${lat},${lng}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
}

export const deviceLinks: LinkService = {
  openUrl: url => Linking.openURL(url),
  openDirections: destination => Linking.openURL(buildDirectionsUrl(destination)),
  openSystemSettings: () => Linking.openSettings(),
  async shareUrl({title, url}) {
    // Android's share sheet ignores `url`.
    await Share.share(Platform.OS === 'ios' ? {title, url} : {title, message: `${title}\n${url}`});
  },
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
};
