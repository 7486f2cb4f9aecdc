export const dogSelection = { label: 'Choose a dog' } as const;
