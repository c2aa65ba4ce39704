/** Converts an OpenAPI name, such as `venue_id` or `SaveRequest`, as the code generator does. */
export function convertToCamelCase(name: string): string {
  return name
    .replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase())
    .replace(/^./, letter => letter.toLowerCase());
}
