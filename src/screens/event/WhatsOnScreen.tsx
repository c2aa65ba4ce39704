export function WhatsOnScreen(): null {
  return null;
}
