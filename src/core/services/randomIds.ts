import { v4 as createUuid } from 'uuid';

/** The `createId` and `createSeed` services. Tests pass deterministic ones instead. */
export const randomIds = {
  createId: (): string => createUuid(),
  createSeed: (): number => Math.floor(Math.random() * 2 ** 32),
};
