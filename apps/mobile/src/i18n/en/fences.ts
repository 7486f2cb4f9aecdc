export const fences = {} as const;
