export function useModerationLiveUpdates(): void {}
