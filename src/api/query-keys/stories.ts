export const storyKeys = {
  all: ["stories"] as const,
};
