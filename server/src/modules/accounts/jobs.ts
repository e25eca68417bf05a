import type { Job } from "../../jobs/job.ts";

export const ACCOUNT_JOBS: Job[] = [];
