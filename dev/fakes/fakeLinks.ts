import type {Destination, LinkService} from '../../src/services/links';
import {createListenerSet} from './createListenerSet';

export interface FakeLinks extends LinkService {
  openedUrls: string[];
  openedDestinations: Destination[];
  sharedUrls: {title: string; url: string}[];
  systemSettingsOpenCount: number;
  /** Sets the deep link of a cold start. Call it before the app renders. */
  setInitialUrl(url: string): void;
  /** Delivers a deep link to the running app. */
  emitUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const {subscribe, emit} = createListenerSet<string>();
  let initialUrl: string | null = null;

  const links: FakeLinks = {
    openedUrls: [],
    openedDestinations: [],
    sharedUrls: [],
    systemSettingsOpenCount: 0,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
    async openDirections(destination) {
      links.openedDestinations.push(destination);
    },
    async openSystemSettings() {
      links.systemSettingsOpenCount += 1;
    },
    async shareUrl(content) {
      links.sharedUrls.push(content);
    },
    getInitialUrl: async () => initialUrl,
    setInitialUrl(url) {
      initialUrl = url;
    },
    subscribe,
    emitUrl: emit,
  };
  return links;
}
