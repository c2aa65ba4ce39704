import {addDays} from 'date-fns';

import type {ClaimResponse, CorrectionCreate, OwnerResponse} from '../../../src/api/generated';
import demoClaims from '../../demo/claims.json';
import demoCorrections from '../../demo/corrections.json';
import demoFeedback from '../../demo/feedback.json';
import type {Database} from '../database';
import {findByIdOrThrow, HttpError} from '../HttpError';
import type {RequestContext} from '../types';
import {type FeedbackRecord, findOrCreateUser, requireUser} from './accounts';
import type {VenueRecord} from './venues';

const MAX_QUEUE_LENGTH = 200;

export interface ClaimRecord extends ClaimResponse {
  claimantEmail: string;
}

export type CorrectionRecord = CorrectionCreate & {createdAt: string; decidedAt: string | null};

/** Each table is oldest first. */
export interface ModerationTables {
  claims: ClaimRecord[];
  corrections: CorrectionRecord[];
  feedback: FeedbackRecord[];
  /** By the id of the resolved feedback. */
  resolutionTimes: Map<string, string>;
}

function addCreationTime<Row extends {createdDayOffset: number}>(
  row: Row,
): Row & {createdAt: string} {
  return {...row, createdAt: addDays(Date.now(), row.createdDayOffset).toISOString()};
}

export function createModerationTables(): ModerationTables {
  return {
    claims: demoClaims.map(claim => ({
      ...addCreationTime(claim),
      state: 'pending',
      reason: null,
      decidedAt: null,
    })),
    corrections: demoCorrections.map(
      correction => ({...addCreationTime(correction), decidedAt: null}) as CorrectionRecord,
    ),
    feedback: demoFeedback
      .map(feedback => ({...addCreationTime(feedback), userId: null}))
      .reverse(),
    resolutionTimes: new Map(),
  };
}

/** Returns the database if the caller is a moderator. */
export function authorizeModerator(context: RequestContext): Database {
  if (!requireUser(context).isModerator) {
    throw new HttpError(403, 'forbidden');
  }
  return context.database;
}

type DecidableRow = {id: string; decidedAt: string | null};

export function listUndecided<Row extends DecidableRow>(rows: Row[]): Row[] {
  return rows.filter(row => row.decidedAt === null);
}

export function recordDecision<Row extends DecidableRow>(rows: Row[], id: string): Row {
  const row = findByIdOrThrow(rows, id);
  if (row.decidedAt !== null) {
    throw new HttpError(409, 'already_decided');
  }
  row.decidedAt = new Date().toISOString();
  return row;
}

export function buildQueue<Item>(items: Item[]): {items: Item[]; totalCount: number} {
  return {items: items.slice(0, MAX_QUEUE_LENGTH), totalCount: items.length};
}

export function listOwners(database: Database, venue: VenueRecord): OwnerResponse[] {
  return venue.ownerEmails.map(email => ({email, userId: findOrCreateUser(database, email).id}));
}
