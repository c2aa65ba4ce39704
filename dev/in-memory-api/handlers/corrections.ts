import {applyCorrection, buildPendingCorrection} from '../records/corrections';
import {authorizeModerator, buildQueue, listUndecided, recordDecision} from '../records/moderation';
import {requireUkPoint} from '../records/places';
import type {Handlers} from '../types';

export const correctionHandlers = {
  createCorrection({correctionCreate}, {database}) {
    const correction = {...correctionCreate, createdAt: new Date().toISOString(), decidedAt: null};
    const {id} = buildPendingCorrection(database, correction);
    if (correction.kind === 'missingVenue') {
      requireUkPoint(correction);
    }
    database.corrections = [...database.corrections.filter(row => row.id !== id), correction];
    return {id};
  },

  listPendingCorrections(_arg, context) {
    const database = authorizeModerator(context);
    return buildQueue(
      listUndecided(database.corrections).map(correction =>
        buildPendingCorrection(database, correction),
      ),
    );
  },

  applyCorrection({correctionId}, context) {
    const database = authorizeModerator(context);
    return {venueId: applyCorrection(database, recordDecision(database.corrections, correctionId))};
  },

  dismissCorrection({correctionId}, context) {
    recordDecision(authorizeModerator(context).corrections, correctionId);
  },
} satisfies Partial<Handlers>;
