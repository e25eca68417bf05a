import type { Schemas } from "@/api/types";

export const reportReasons: Schemas["ReportReason"][] = [
  "animalWelfare",
  "abuse",
  "fraud",
  "spam",
  "other",
];

export const reportTargetTypes: Schemas["ReportTargetType"][] = [
  "post",
  "comment",
  "user",
  "gecko",
  "message",
];
