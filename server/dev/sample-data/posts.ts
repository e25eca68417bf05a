import type { SampleContext } from "./sample-context.ts";

export async function seedPosts(sample: SampleContext): Promise<void> {
  await Promise.resolve(sample);
}
