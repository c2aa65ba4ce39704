/** The address is encoded, since a valid one can contain `?` or `&`. */
export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Dials the first number in `phone`, without "(0)" after a country code and without an extension. */
export function buildPhoneUrl(phone: string): string {
  const [number = ''] = /\+?\d[\d\s().-]*/.exec(phone.replace(/(\d)\s*\(0\)/, '$1')) ?? [];
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}
