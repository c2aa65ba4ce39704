import type {z} from 'zod';

import type {KeyValueStorage} from '../services/storage';

/** Each slice has a storage key of its own, so that a corrupt one loses no other. */
export interface PersistedSlice<State = unknown> {
  name: string;
  schema: z.ZodType<State>;
  /** `migrations[n]` upgrades version `n + 1`. The current version is `migrations.length + 1`. */
  migrations: readonly ((state: unknown) => unknown)[];
}

function getStorageKey(slice: PersistedSlice): string {
  return `state:${slice.name}`;
}

/**
 * Resolves to undefined when the stored state is absent or corrupt. Rejects when `storage` does,
 * because the next write would otherwise replace state that is intact.
 */
export async function readSliceState<State>(
  storage: KeyValueStorage,
  slice: PersistedSlice<State>,
): Promise<State | undefined> {
  const json = await storage.getItem(getStorageKey(slice));
  try {
    const {version, state} = JSON.parse(json ?? '');
    const pendingMigrations = slice.migrations.slice(version - 1);
    return slice.schema.parse(pendingMigrations.reduce((value, migrate) => migrate(value), state));
  } catch {
    return undefined;
  }
}

export function writeSliceState(
  storage: KeyValueStorage,
  slice: PersistedSlice,
  state: unknown,
): Promise<void> {
  const version = slice.migrations.length + 1;
  return storage.setItem(getStorageKey(slice), JSON.stringify({version, state}));
}
