import { z } from "zod";
import { booleanQuerySchema, calendarDateSchema, idSchema } from "../../http/schemas.ts";
import { geckoSexSchema, geckoStatusSchema, geckoVisibilitySchema } from "../geckos/schemas.ts";
import { DATE_FIELDS, IMPORT_FIELDS, MULTI_COLUMN_FIELDS } from "./fields.ts";
import { MAX_IMPORT_COLUMN_COUNT } from "./limits.ts";
import { PROBLEM_CODES } from "./problems.ts";
import { DATE_ORDERS } from "./values/parse-date.ts";

const importFieldSchema = z.enum(IMPORT_FIELDS).meta({ id: "ImportField" });
const dateOrderSchema = z.enum(DATE_ORDERS).meta({ id: "DateOrder" });

const columnListSchema = z
  .string()
  .transform((list) => list.split(",").map((field) => (field === "" ? null : field)))
  .pipe(z.array(importFieldSchema.nullable()).max(MAX_IMPORT_COLUMN_COUNT))
  .refine(
    (fields) =>
      fields.every(
        (field, index) =>
          field === null || MULTI_COLUMN_FIELDS.includes(field) || fields.indexOf(field) === index,
      ),
    `Only ${MULTI_COLUMN_FIELDS.join(" and ")} can take more than one column`,
  )
  .meta({ description: "One ImportField for each column, comma-separated; empty skips a column." });

export const importOptionsSchema = z.object({
  sheetIndex: z.coerce.number().int().min(0).optional(),
  hasHeader: booleanQuerySchema.optional(),
  columns: columnListSchema.optional(),
  hatchDateOrder: dateOrderSchema.optional(),
  weightDateOrder: dateOrderSchema.optional(),
  weightDate: calendarDateSchema.optional().describe("The date of weights that have none."),
  visibility: geckoVisibilitySchema.optional().describe("For new geckos only; private by default."),
});

export const createImportQuerySchema = importOptionsSchema.extend({
  id: idSchema,
  skipErrors: booleanQuerySchema
    .optional()
    .describe("Saves the preview without the cells and rows that have an error."),
});

const importParentSchema = z
  .object({ name: z.string(), idCode: z.string().nullable(), isExternal: z.boolean() })
  .meta({ id: "ImportParent" });

const importGeckoSchema = z
  .object({
    rowNumber: z.int(),
    action: z.enum(["create", "update", "unchanged"]),
    changedFields: z.array(importFieldSchema).describe("Empty unless `action` is update."),
    name: z.string(),
    idCode: z.string(),
    sex: geckoSexSchema,
    hatchDate: z.iso.date().nullable(),
    hatchApprox: z.boolean(),
    morph: z.string(),
    traits: z.array(z.string()),
    status: geckoStatusSchema,
    visibility: geckoVisibilitySchema,
    notes: z.string(),
    sire: z.union([importParentSchema, z.null()]),
    dam: z.union([importParentSchema, z.null()]),
    weight: z.object({ grams: z.number(), date: z.iso.date().nullable() }).nullable(),
  })
  .meta({ id: "ImportGecko" });

const importProblemSchema = z
  .object({
    rowNumber: z.int(),
    columnIndex: z.int().nullable().describe("Null where the whole row is meant."),
    text: z.string().describe("An excerpt of the cell, or the row's name."),
    code: z.enum(PROBLEM_CODES),
    severity: z.enum(["error", "notice"]),
    detail: z.string().nullable().describe("The other name, row or limit that the code refers to."),
  })
  .meta({ id: "ImportProblem" });

const importColumnSchema = z
  .object({
    index: z.int(),
    header: z.string(),
    field: z.union([importFieldSchema, z.null()]),
    example: z.string(),
  })
  .meta({ id: "ImportColumn" });

const dateQuestionSchema = z
  .object({
    field: z.enum(DATE_FIELDS),
    example: z.string(),
    choices: z.array(z.object({ order: dateOrderSchema, date: z.iso.date().nullable() })),
    answer: z.union([dateOrderSchema, z.null()]),
  })
  .meta({ id: "ImportDateQuestion" });

export const importSummarySchema = z
  .object({
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    skippedCount: z.int(),
    externalAncestorCount: z.int(),
    weightCount: z.int(),
  })
  .meta({ id: "ImportSummary" });

export const importPreviewSchema = z
  .object({
    blockers: z
      .array(z.enum(["nameColumn", "dateOrder", "weightDate", "errors"]))
      .describe("What must be settled before the file can be imported."),
    summary: importSummarySchema,
    dateQuestions: z.array(dateQuestionSchema),
    undatedWeightCount: z.int(),
    problems: z.array(importProblemSchema),
    geckos: z.array(importGeckoSchema),
    columns: z.array(importColumnSchema),
    isHeaderRecognized: z.boolean(),
    sheetNames: z.array(z.string()).describe("Empty for a text file."),
    sheetIndex: z.int(),
  })
  .meta({ id: "ImportPreview" });

export type ImportOptions = z.output<typeof importOptionsSchema>;
export type CreateImportQuery = z.output<typeof createImportQuerySchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;
export type ImportSummary = z.output<typeof importSummarySchema>;
export type ImportGecko = z.output<typeof importGeckoSchema>;
export type DateQuestion = z.output<typeof dateQuestionSchema>;
