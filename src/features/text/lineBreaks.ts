export const NO_BREAK_SPACE = '\u00A0';
const ZERO_WIDTH_SPACE = '\u200B';

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Lets a long `email` wrap before its "@", instead of inside a word. */
export function addEmailLineBreak(email: string): string {
  return email.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
