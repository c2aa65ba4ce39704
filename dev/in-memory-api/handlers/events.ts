import type {Handlers} from '../types';

export const eventHandlers = {} satisfies Partial<Handlers>;
