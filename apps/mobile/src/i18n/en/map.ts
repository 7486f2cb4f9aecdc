export const map = { label: 'Map' } as const;
