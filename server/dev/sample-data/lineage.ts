import type { SampleContext } from "./sample-context.ts";

export async function seedFamilies(sample: SampleContext): Promise<void> {
  await Promise.resolve(sample);
}
