export function NewVenueScreen(): null {
  return null;
}
