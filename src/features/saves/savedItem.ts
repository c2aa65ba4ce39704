import {z} from 'zod';

import type {AreaCreate, EventSummary, VenueSummary} from '../../api/generated';

export type Saveable =
  | {kind: 'venue'; value: VenueSummary}
  | {kind: 'event'; value: EventSummary}
  | {kind: 'area'; value: AreaCreate};

/** Holds all that its row shows, so that Saved lists it before the server has it. */
export type SavedItem = Saveable & {savedAt: number};

export interface SaveChange {
  item: SavedItem;
  isSaved: boolean;
}

const envelopeSchema = z.object({
  kind: z.enum(['venue', 'event', 'area']),
  value: z.object({id: z.string()}),
  savedAt: z.number(),
});

/** Validates the envelope only, so that a new API field never invalidates a stored queue. */
export const savedItemSchema = z.custom<SavedItem>(item => envelopeSchema.safeParse(item).success);

export function getItemKey({kind, value}: Saveable): string {
  return `${kind}:${value.id}`;
}

export function getItemName({kind, value}: Saveable): string {
  switch (kind) {
    case 'venue':
      return value.name;
    case 'event':
      return value.title;
    case 'area':
      return value.label;
  }
}

/** Returns `items` after `changes`, newest first. */
export function applyChanges(
  items: readonly SavedItem[],
  changes: readonly SaveChange[],
): SavedItem[] {
  const itemsByKey = new Map(items.map(item => [getItemKey(item), item]));
  for (const {item, isSaved} of changes) {
    if (isSaved) {
      itemsByKey.set(getItemKey(item), item);
    } else {
      itemsByKey.delete(getItemKey(item));
    }
  }
  return [...itemsByKey.values()].sort((first, second) => second.savedAt - first.savedAt);
}
