export const importKeys = {
  preview: (importId: string, options: object) => ["imports", importId, options] as const,
};
