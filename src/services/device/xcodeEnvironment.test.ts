import {execFileSync} from 'node:child_process';

/** Returns the variable `name` as Xcode's bundling script receives it. */
function readScriptVariable(name, value) {
  return execFileSync('sh', ['-c', `. ios/.xcode.env; printf %s "\${${name}-unset}"`], {
    encoding: 'utf8',
    env: {PATH: process.env.PATH, [name]: value},
  });
}

describe.each(['EXPO_PUBLIC_API_BASE_URL', 'EXPO_PUBLIC_SENTRY_DSN'])('%s', name => {
  it('is unset when Xcode has truncated it, so that Expo reads it from .env', () => {
    expect(readScriptVariable(name, 'https:')).toBe('unset');
  });

  it('is kept when it is a complete URL', () => {
    expect(readScriptVariable(name, 'https://portico.test')).toBe('https://portico.test');
  });
});
