import type { SampleContext } from "./sample-context.ts";

export async function seedGeckos(sample: SampleContext): Promise<void> {
  await Promise.resolve(sample);
}
