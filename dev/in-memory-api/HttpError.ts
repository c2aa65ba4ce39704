export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(`request failed with status ${status} and code ${code}`);
  }
}

export function findByIdOrThrow<Row extends {id: string}>(rows: readonly Row[], id: string): Row {
  const row = rows.find(candidate => candidate.id === id);
  if (row === undefined) {
    throw new HttpError(404, 'not_found');
  }
  return row;
}
