import type {Handlers} from '../types';

export const moderationHandlers = {} satisfies Partial<Handlers>;
