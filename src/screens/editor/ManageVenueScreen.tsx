export function ManageVenueScreen(): null {
  return null;
}
