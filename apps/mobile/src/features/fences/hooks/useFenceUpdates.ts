export function useFenceUpdates(): void {}
