/** Fields that change as a unit, such as a latitude and a longitude. */
export interface FieldGroup<Values> {
  label: string;
  fieldNames: readonly (keyof Values)[];
  /** The default joins the fields' text. */
  formatValues?: (values: Values) => string;
}

/** The values that a form opened with, that it holds now, and that the server holds now. */
interface Revisions<Values> {
  base: Values;
  local: Values;
  remote: Values;
}

export interface RemoteChange {
  label: string;
  remoteText: string;
  /** Null if the user left this group unchanged. */
  localText: string | null;
}

function areEqual<Values>(
  {fieldNames}: FieldGroup<Values>,
  first: Values,
  second: Values,
): boolean {
  return fieldNames.every(name => JSON.stringify(first[name]) === JSON.stringify(second[name]));
}

function formatGroup<Values>(
  {fieldNames, formatValues}: FieldGroup<Values>,
  values: Values,
): string {
  const text =
    formatValues?.(values) ??
    fieldNames
      .map(name => values[name])
      .filter(Boolean)
      .join(', ');
  return text || 'None';
}

/** The groups that changed on the server, to something other than what the form holds. */
export function listRemoteChanges<Values>(
  groups: readonly FieldGroup<Values>[],
  {base, local, remote}: Revisions<Values>,
): RemoteChange[] {
  return groups
    .filter(group => !areEqual(group, remote, base) && !areEqual(group, remote, local))
    .map(group => ({
      label: group.label,
      remoteText: formatGroup(group, remote),
      localText: areEqual(group, local, base) ? null : formatGroup(group, local),
    }));
}

/** Keeps both sides' changes. A group that both changed is local, unless `remoteLabels` has it. */
export function mergeRevisions<Values>(
  groups: readonly FieldGroup<Values>[],
  {base, local, remote}: Revisions<Values>,
  remoteLabels: readonly string[],
): Values {
  const remoteNames = groups
    .filter(group => areEqual(group, local, base) || remoteLabels.includes(group.label))
    .flatMap(group => group.fieldNames);
  return {...local, ...Object.fromEntries(remoteNames.map(name => [name, remote[name]]))};
}
