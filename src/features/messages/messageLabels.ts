export const DAILY_LIMIT_MESSAGE =
  'You’ve sent all of today’s messages. You can send more tomorrow.';

/** "1 follower", "1,250 followers" */
export function formatFollowerCount(count: number): string {
  return count === 1 ? '1 follower' : `${count.toLocaleString('en-GB')} followers`;
}
