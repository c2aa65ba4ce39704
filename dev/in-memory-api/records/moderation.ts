export interface ModerationTables {
  claims: unknown[];
}

export function createModerationTables(): ModerationTables {
  return {claims: []};
}
