import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import type {UserResponse} from '../../api/generated';
import type {PersistedSlice} from '../../store/persistence';

const userSchema: z.ZodType<UserResponse> = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(['visitor', 'owner', 'moderator']),
  notificationsOn: z.boolean(),
  hasPassword: z.boolean(),
  ownedVenueIds: z.array(z.string()),
  createdAt: z.string(),
});

const linkRequestSchema = z.object({
  email: z.string(),
  /** Persisted, because the system can terminate the app while the user is in the mail app. */
  pendingAction: z.looseObject({type: z.string()}).optional(),
});

const stateSchema = z.object({
  user: userSchema.nullable(),
  /** Remains set after a session expires, and is null after a sign-out. */
  lastUserId: z.string().nullable(),
  linkRequest: linkRequestSchema.nullable(),
});

type SessionState = z.infer<typeof stateSchema>;

const initialState: SessionState = {user: null, lastUserId: null, linkRequest: null};

/** The session token is in `TokenStore`, never in this state. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (_state, {payload: user}: PayloadAction<UserResponse>) => ({
      user,
      lastUserId: user.id,
      linkRequest: null,
    }),
    updateCurrentUser(state, {payload: user}: PayloadAction<UserResponse>) {
      if (state.user?.id === user.id) {
        state.user = user;
      }
    },
    expireSession(state) {
      state.user = null;
    },
    endSession: () => initialState,
    recordLinkRequest(state, {payload}: PayloadAction<z.infer<typeof linkRequestSchema>>) {
      state.linkRequest = payload;
    },
    discardPendingAction(state) {
      delete state.linkRequest?.pendingAction;
    },
  },
  selectors: {
    selectCurrentUser: state => state.user,
    selectKnownEmail: state => state.linkRequest?.email ?? state.user?.email ?? '',
    selectCurrentUserId: state => state.user?.id ?? null,
  },
});

export const {
  discardPendingAction,
  endSession,
  expireSession,
  recordLinkRequest,
  startSession,
  updateCurrentUser,
} = sessionSlice.actions;
export const {selectCurrentUser, selectCurrentUserId, selectKnownEmail} = sessionSlice.selectors;

/** A slice that holds a user's data resets on these actions. */
export const isSessionEnd = isAnyOf(endSession, expireSession);

export const persistedSession: PersistedSlice<SessionState> = {
  name: sessionSlice.name,
  schema: stateSchema,
  migrations: [],
};
