export function useAlertUpdates(): void {}
