export function useStoriesLiveUpdates(): void {}
