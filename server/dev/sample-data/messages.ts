import type { SampleContext } from "./sample-context.ts";

export async function seedConversations(sample: SampleContext): Promise<void> {
  await Promise.resolve(sample);
}
