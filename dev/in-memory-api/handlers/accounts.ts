import {minutesToMilliseconds} from 'date-fns';

import {generateFakeUuid} from '../../fakes/generateFakeUuid';
import type {Database} from '../database';
import {HttpError} from '../HttpError';
import {
  buildUserResponse,
  createSession,
  findSession,
  findUser,
  type MagicLinkRecord,
  requireUser,
} from '../records/accounts';
import type {Handlers} from '../types';

const LINK_LIFETIME_MINUTES = 15;
const RECENT_SIGN_IN_MS = minutesToMilliseconds(15);

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function requireValidLink(database: Database, token: string): MagicLinkRecord {
  const link = database.magicLinks.find(candidate => candidate.token === token);
  if (link === undefined) {
    throw new HttpError(401, 'link_invalid');
  }
  if (link.isUsed || link.expiresAt <= Date.now()) {
    throw new HttpError(401, link.isUsed ? 'link_used' : 'link_expired');
  }
  return link;
}

export const accountHandlers = {
  requestMagicLink({magicLinkRequest}, {database}) {
    database.magicLinks.push({
      token: generateFakeUuid(),
      email: normalizeEmail(magicLinkRequest.email),
      expiresAt: Date.now() + minutesToMilliseconds(LINK_LIFETIME_MINUTES),
      isUsed: false,
    });
    return {expiresInMinutes: LINK_LIFETIME_MINUTES};
  },
  inspectMagicLink: ({magicLinkToken}, {database}) => ({
    email: requireValidLink(database, magicLinkToken.token).email,
  }),
  verifyMagicLink({magicLinkToken}, {database}) {
    const link = requireValidLink(database, magicLinkToken.token);
    link.isUsed = true;
    return createSession(database, link.email);
  },
  signInWithPassword({passwordCredentials: {email, password}}, {database}) {
    const user = database.users.find(candidate => candidate.email === normalizeEmail(email));
    if (user?.password !== password) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return createSession(database, user.email);
  },
  signOut(_arg, context) {
    const {database, sessionToken} = context;
    requireUser(context);
    database.sessions = database.sessions.filter(session => session.token !== sessionToken);
  },
  getMe: (_arg, context) => buildUserResponse(context.database, requireUser(context)),
  updateMe: ({userUpdate}, context) =>
    buildUserResponse(context.database, Object.assign(requireUser(context), userUpdate)),
  deleteMe(_arg, context) {
    const {database} = context;
    const user = requireUser(context);
    database.users = database.users.filter(candidate => candidate !== user);
    for (const venue of database.venues) {
      venue.ownerEmails = venue.ownerEmails.filter(email => email !== user.email);
    }
  },
  setPassword({passwordUpdate}, context) {
    const user = requireUser(context);
    if (Date.now() - (findSession(context)?.createdAt ?? 0) > RECENT_SIGN_IN_MS) {
      throw new HttpError(403, 'recent_sign_in_required');
    }
    user.password = passwordUpdate.password;
  },
  createFeedback({feedbackCreate}, context) {
    const {id = generateFakeUuid(), text, contactOk = false, email = null} = feedbackCreate;
    const userId = findUser(context)?.id ?? null;
    const createdAt = new Date().toISOString();
    const {database} = context;
    database.feedback = database.feedback.filter(item => item.id !== id);
    database.feedback.push({id, userId, text, contactOk, email, createdAt});
    return {id};
  },
} satisfies Partial<Handlers>;
