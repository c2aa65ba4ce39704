import type {Handlers} from '../types';

export const feedHandlers = {} satisfies Partial<Handlers>;
