export function useGeckosLiveUpdates(): void {}
