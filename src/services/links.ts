import type {Coordinates} from './location';

export interface Destination extends Coordinates {
  name: string;
}

export interface LinkService {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens the device's maps app. Rejects when there is none. */
  openDirections(destination: Destination): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Presents the system share sheet. */
  shareUrl(content: {title: string; url: string}): Promise<void>;
  /** The deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each deep link received while the app runs. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}
