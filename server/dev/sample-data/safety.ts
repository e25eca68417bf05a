import type { SampleContext } from "./sample-context.ts";

export async function seedActivityAndReports(sample: SampleContext): Promise<void> {
  await Promise.resolve(sample);
}
