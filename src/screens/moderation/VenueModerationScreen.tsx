export function VenueModerationScreen(): null {
  return null;
}
