import type {Handlers} from '../types';

export const editorHandlers = {} satisfies Partial<Handlers>;
