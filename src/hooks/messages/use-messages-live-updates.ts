export function useMessagesLiveUpdates(): void {}
