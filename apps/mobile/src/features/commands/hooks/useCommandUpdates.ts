export function useCommandUpdates(): void {}
