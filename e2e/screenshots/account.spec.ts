import {test} from '../support/fixtures';

test('sign in', async ({app, page}) => {
  await app.launchInYork();
  await app.pressControl('Save Ouse River Museum');
  await app.captureScreen('sign-in', app.getText('Sign in to save Ouse River Museum'));

  await app.enterText('E-mail', 'ann@example.com');
  await app.pressControl('Use a password instead');
  await app.enterText('Password', 'incorrect');
  await app.pressControl('Sign in');
  await app.captureScreen('sign-in-wrong-password', app.getText(/don’t match/));

  await app.pressControl('Use an e-mail link instead');
  await app.pressControl('E-mail me a link');
  await app.pressControl('Send it again');
  await app.captureScreen('sign-in-link-sent', app.getText(/^Sent again/));

  await app.pressControl('Use a different address');
  await app.enterText('E-mail', 'bob@example.com');
  await app.pressControl('E-mail me a link');
  await app.getText('Check your e-mail').waitFor();
  await app.openPath(`/sign-in?token=${await app.readLinkToken('ann@example.com')}`);
  await app.captureScreen('sign-in-link-unrequested', app.getText('Is this you?'));

  await page.clock.setSystemTime('2027-01-16T12:00:00Z');
  await app.pressControl('Yes, sign me in');
  await app.captureScreen('sign-in-link-expired', app.getText('That link has expired'));
});

test('settings', async ({app}) => {
  await app.openPath('/settings');
  await app.captureScreen('settings-signed-out', app.getControl('Sign in'));

  await app.signIn('owner@example.com');
  await app.openPath('/settings');
  await app.captureScreen('settings-signed-in', app.getText('Venue owner'));

  await app.pressControl(/^Change password/);
  await app.captureScreen('settings-password', app.getControl('Save password'));

  await app.pressControl('Back');
  await app.pressControl('Delete account');
  await app.captureScreen('settings-delete-account', app.getControl('Delete my account'));
});

test('feedback', async ({app}) => {
  await app.openPath('/settings');
  await app.pressControl(/^Send feedback/);
  await app.enterText('Your feedback', 'Please add the windmill at Holgate.');
  await app.pressControl('You can e-mail me', 'switch');
  await app.enterText('Your e-mail', 'ann@example.com');
  await app.captureScreen('feedback', app.getText('35 / 2000'));

  await app.pressControl('Send');
  await app.captureScreen('feedback-sent', app.getText('Thank you'));
});
