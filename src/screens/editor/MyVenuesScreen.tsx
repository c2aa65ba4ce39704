export function MyVenuesScreen(): null {
  return null;
}
