import {expect, test} from '../support/fixtures';
import {generateEmail} from '../support/signIn';

test('a link request states the link’s lifetime', async ({api}) => {
  const magicLinkRequest = {email: generateEmail()};

  const response = await api.callEndpoint('requestMagicLink', {magicLinkRequest});

  expect(response).toEqual({status: 202, body: {expiresInMinutes: 15}});
});

test('an inspected link still signs in', async ({api}) => {
  const email = generateEmail();
  const arg = {magicLinkToken: {token: await api.requestLinkToken(email)}};

  expect((await api.callEndpoint('inspectMagicLink', arg)).body).toEqual({email});
  expect((await api.callEndpoint('verifyMagicLink', arg)).body.user).toMatchObject({
    email,
    role: 'visitor',
    hasPassword: false,
  });
});

test('a link signs in only once', async ({api}) => {
  const arg = {magicLinkToken: {token: await api.requestLinkToken(generateEmail())}};

  await api.callEndpoint('verifyMagicLink', arg);

  expect(await api.callEndpoint('verifyMagicLink', arg)).toMatchObject({
    status: 401,
    body: {code: 'link_used'},
  });
});

test('only the password that was set signs in', async ({api}) => {
  const email = generateEmail();
  const user = await api.signIn(email);
  const signInWith = password =>
    api.callEndpoint('signInWithPassword', {passwordCredentials: {email, password}});

  await user.callEndpoint('setPassword', {passwordUpdate: {password: 'correct-password'}});

  expect((await signInWith('correct-password')).status).toBe(200);
  expect(await signInWith('incorrect')).toMatchObject({
    status: 401,
    body: {code: 'invalid_credentials'},
  });
});

test('the notification setting is stored', async ({api}) => {
  const user = await api.signIn();

  await user.callEndpoint('updateMe', {userUpdate: {notificationsOn: false}});

  expect((await user.callEndpoint('getMe')).body.notificationsOn).toBe(false);
});

for (const endpointName of ['signOut', 'deleteMe']) {
  test(`${endpointName} revokes the session`, async ({api}) => {
    const user = await api.signIn();

    await user.callEndpoint(endpointName);

    expect(await user.callEndpoint('getMe')).toMatchObject({
      status: 401,
      body: {code: 'unauthenticated'},
    });
  });
}

test('feedback is accepted without a session', async ({api}) => {
  const {status} = await api.callEndpoint('createFeedback', {feedbackCreate: {text: 'Lovely app'}});

  expect(status).toBe(201);
});
