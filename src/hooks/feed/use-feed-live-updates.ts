export function useFeedLiveUpdates(): void {}
