export const liveMap = {} as const;
