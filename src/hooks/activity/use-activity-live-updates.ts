export function useActivityLiveUpdates(): void {}
