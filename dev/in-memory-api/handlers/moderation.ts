import type {ContentSummary, FeedbackResponse} from '../../../src/api/generated';
import type {Database} from '../database';
import {findByIdOrThrow} from '../HttpError';
import {listContent} from '../records/content';
import {authorizeModerator, buildQueue, listOwners, listUndecided} from '../records/moderation';
import type {Handlers} from '../types';

function listFeedback(
  {feedback, resolutionTimes, users}: Database,
  isResolved: boolean,
): FeedbackResponse[] {
  return feedback
    .filter(({id}) => resolutionTimes.has(id) === isResolved)
    .map(({userId, email, ...fields}) => {
      const resolvedAt = resolutionTimes.get(fields.id) ?? null;
      const senderEmail = users.find(user => user.id === userId)?.email ?? email;
      return {...fields, resolvedAt, email: fields.contactOk ? senderEmail : null};
    })
    .reverse();
}

function listHiddenContent(database: Database): ContentSummary[] {
  return listContent(database).flatMap(({row, summary}) => (row.isHidden ? summary : []));
}

export const moderationHandlers = {
  getModerationCounts(_arg, context) {
    const database = authorizeModerator(context);
    return {
      claimCount: listUndecided(database.claims).length,
      correctionCount: listUndecided(database.corrections).length,
      feedbackCount: listFeedback(database, false).length,
      hiddenCount: listHiddenContent(database).length,
    };
  },

  listFeedback: ({resolved = false}, context) =>
    buildQueue(listFeedback(authorizeModerator(context), resolved)),

  resolveFeedback({feedbackId}, context) {
    const {feedback, resolutionTimes} = authorizeModerator(context);
    resolutionTimes.set(findByIdOrThrow(feedback, feedbackId).id, new Date().toISOString());
  },

  listHiddenContent: (_arg, context) => ({items: listHiddenContent(authorizeModerator(context))}),

  hideContent({contentTarget: {targetId}}, context) {
    findByIdOrThrow(listContent(authorizeModerator(context)), targetId).row.isHidden = true;
  },

  restoreContent({contentTarget: {targetId}}, context) {
    findByIdOrThrow(listContent(authorizeModerator(context)), targetId).row.isHidden = false;
  },

  listVenueOwners({venueId}, context) {
    const database = authorizeModerator(context);
    return {items: listOwners(database, findByIdOrThrow(database.venues, venueId))};
  },

  removeVenueOwner({venueId, userId}, context) {
    const {users, venues} = authorizeModerator(context);
    const venue = findByIdOrThrow(venues, venueId);
    const owner = users.find(user => user.id === userId);
    venue.ownerEmails = venue.ownerEmails.filter(email => email !== owner?.email);
  },
} satisfies Partial<Handlers>;
