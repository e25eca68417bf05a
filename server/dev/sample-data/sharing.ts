import type { SampleContext } from "./sample-context.ts";

export async function seedShareLinks(sample: SampleContext): Promise<void> {
  await Promise.resolve(sample);
}
