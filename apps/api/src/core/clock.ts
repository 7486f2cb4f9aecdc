export type Clock = { getNow: () => Date };

export const systemClock: Clock = { getNow: () => new Date() };
