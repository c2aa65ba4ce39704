import {addDays} from 'date-fns';

import type {
  AreaResponse,
  SaveTarget,
  SessionResponse,
  UserResponse,
} from '../../../src/api/generated';
import demoAccounts from '../../demo/accounts.json';
import demoAreas from '../../demo/areas.json';
import demoSaves from '../../demo/saves.json';
import {generateFakeUuid} from '../../fakes/generateFakeUuid';
import type {Database} from '../database';
import {HttpError} from '../HttpError';
import type {RequestContext} from '../types';

export interface SaveRecord extends SaveTarget {
  id: string;
  createdAt: string;
}

export interface UserRecord {
  id: string;
  email: string;
  password: string | null;
  isModerator: boolean;
  notificationsOn: boolean;
  createdAt: string;
  /** Newest first, as is `areas`. */
  saves: SaveRecord[];
  areas: AreaResponse[];
}

interface SessionRecord {
  token: string;
  userId: string;
  createdAt: number;
  pushToken?: string;
}

export interface MagicLinkRecord {
  token: string;
  email: string;
  expiresAt: number;
  isUsed: boolean;
}

export interface FeedbackRecord {
  id: string;
  userId: string | null;
  text: string;
  contactOk: boolean;
  email: string | null;
  createdAt: string;
}

export interface AccountTables {
  users: UserRecord[];
  sessions: SessionRecord[];
  /** Also the outbox: one record for each e-mail, oldest first. */
  magicLinks: MagicLinkRecord[];
  feedback: FeedbackRecord[];
}

function createUserRecord(email: string): UserRecord {
  return {
    id: generateFakeUuid(),
    email,
    password: null,
    isModerator: false,
    notificationsOn: true,
    createdAt: new Date().toISOString(),
    saves: [],
    areas: [],
  };
}

function listDemoRows<Row extends {userEmail: string; createdDayOffset: number}>(
  rows: Row[],
  email: string,
): (Omit<Row, 'userEmail' | 'createdDayOffset'> & {createdAt: string})[] {
  return rows
    .flatMap(({userEmail, createdDayOffset, ...row}) =>
      userEmail === email
        ? [{...row, createdAt: addDays(Date.now(), createdDayOffset).toISOString()}]
        : [],
    )
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

export function createAccountTables(): AccountTables {
  const users = demoAccounts.map(({email, password, role}, index) => ({
    ...createUserRecord(email),
    id: `acc00000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    password,
    isModerator: role === 'moderator',
    ...(role === 'visitor' && {
      saves: listDemoRows(demoSaves, email) as SaveRecord[],
      areas: listDemoRows(demoAreas, email),
    }),
  }));
  return {users, sessions: [], magicLinks: [], feedback: []};
}

export function findOrCreateUser(database: Database, email: string): UserRecord {
  let user = database.users.find(candidate => candidate.email === email);
  if (user === undefined) {
    user = createUserRecord(email);
    database.users.push(user);
  }
  return user;
}

export function findSession({database, sessionToken}: RequestContext): SessionRecord | undefined {
  return database.sessions.find(session => session.token === sessionToken);
}

/** The caller of a route that also works signed out. An invalid token gets 401. */
export function findUser(context: RequestContext): UserRecord | undefined {
  return context.sessionToken === null ? undefined : requireUser(context);
}

export function requireUser(context: RequestContext): UserRecord {
  const userId = findSession(context)?.userId;
  const user = context.database.users.find(candidate => candidate.id === userId);
  if (user === undefined) {
    throw new HttpError(401, 'unauthenticated');
  }
  return user;
}

export function buildUserResponse(database: Database, user: UserRecord): UserResponse {
  const {id, email, notificationsOn, createdAt} = user;
  const ownedVenues = database.venues.filter(venue => venue.ownerEmails.includes(email));
  const ownershipRole = ownedVenues.length > 0 ? 'owner' : 'visitor';
  return {
    id,
    email,
    notificationsOn,
    createdAt,
    role: user.isModerator ? 'moderator' : ownershipRole,
    hasPassword: user.password !== null,
    ownedVenueIds: ownedVenues.map(venue => venue.id),
  };
}

/** Signs in as `email`, and creates its account if it has none. */
export function createSession(database: Database, email: string): SessionResponse {
  const user = findOrCreateUser(database, email);
  const token = generateFakeUuid();
  database.sessions.push({token, userId: user.id, createdAt: Date.now()});
  return {token, user: buildUserResponse(database, user)};
}

/** The path of the most recently mailed sign-in link, without a leading slash. */
export function getLatestLinkPath({magicLinks}: Database): string {
  return `sign-in?token=${magicLinks.at(-1)?.token}`;
}
