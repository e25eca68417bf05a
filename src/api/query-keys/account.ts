export const accountKeys = {
  currentUser: ["me"] as const,
  handleAvailability: (handle: string) => ["handle-availability", handle] as const,
  locationPermission: ["permission", "location"] as const,
  notificationPermission: ["permission", "notifications"] as const,
  screenReader: ["screen-reader"] as const,
};
