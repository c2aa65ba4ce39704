import {generateFakeUuid} from '../../fakes/generateFakeUuid';
import {findByIdOrThrow, HttpError} from '../HttpError';
import {buildUserResponse, requireUser} from '../records/accounts';
import {filterByVenue} from '../records/editor';
import {
  authorizeModerator,
  buildQueue,
  type ClaimRecord,
  listOwners,
  listUndecided,
  recordDecision,
} from '../records/moderation';
import {buildVenueSummary, listVisibleVenues} from '../records/venues';
import type {Handlers} from '../types';

export const claimHandlers = {
  createClaim({claimCreate}, context) {
    const {database} = context;
    const {email} = requireUser(context);
    const venue = findByIdOrThrow(listVisibleVenues(database), claimCreate.venueId);
    if (venue.ownerEmails.includes(email)) {
      throw new HttpError(409, 'already_owner');
    }
    if (
      filterByVenue(listUndecided(database.claims), venue).some(
        claim => claim.claimantEmail === email,
      )
    ) {
      throw new HttpError(409, 'claim_pending');
    }
    const claim: ClaimRecord = {
      phone: '',
      note: '',
      ...claimCreate,
      id: generateFakeUuid(),
      claimantEmail: email,
      state: 'pending',
      reason: null,
      createdAt: new Date().toISOString(),
      decidedAt: null,
    };
    database.claims.push(claim);
    return claim;
  },

  listMyClaims(_arg, context) {
    const {email, ownedVenueIds} = buildUserResponse(context.database, requireUser(context));
    const claims = context.database.claims.filter(claim => claim.claimantEmail === email);
    const latestClaims = [...new Map(claims.map(claim => [claim.venueId, claim])).values()];
    return {
      items: latestClaims.filter(
        ({state, venueId}) => (state === 'approved') === ownedVenueIds.includes(venueId),
      ),
    };
  },

  listPendingClaims(_arg, context) {
    const database = authorizeModerator(context);
    return buildQueue(
      listUndecided(database.claims).map(claim => {
        const venue = findByIdOrThrow(database.venues, claim.venueId);
        return {
          ...claim,
          venue: buildVenueSummary(venue),
          venueWebsite: venue.website,
          owners: listOwners(database, venue),
          emailMatchesWebsite: venue.website === `https://${claim.claimantEmail.split('@')[1]}`,
        };
      }),
    );
  },

  approveClaim({claimId}, context) {
    const database = authorizeModerator(context);
    const claim = recordDecision(database.claims, claimId);
    claim.state = 'approved';
    findByIdOrThrow(database.venues, claim.venueId).ownerEmails.push(claim.claimantEmail);
    return claim;
  },

  rejectClaim({claimId, claimRejection}, context) {
    const claim = recordDecision(authorizeModerator(context).claims, claimId);
    claim.state = 'rejected';
    claim.reason = claimRejection.reason;
    return claim;
  },
} satisfies Partial<Handlers>;
