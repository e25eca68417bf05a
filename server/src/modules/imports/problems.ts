/** An error leaves its cell or row out, and stops the import until the keeper accepts that. */
const ERROR_CODES = [
  "extraCells",
  "missingName",
  "duplicateGecko",
  "ambiguousName",
  "idCodeTaken",
  "spreadsheetError",
  "tooLong",
  "invalidSex",
  "invalidDate",
  "futureDate",
  "invalidWeight",
  "invalidStatus",
  "invalidYesNo",
  "invalidTraits",
  "impossibleGenotype",
  "ambiguousParent",
  "multipleParents",
  "conflictingParent",
  "skippedParent",
  "parentCycle",
  "parentSex",
  "parentHatchDate",
  "contradictsLink",
] as const;

const NOTICE_CODES = [
  "otherSpecies",
  "notAGecko",
  "onlyName",
  "trailingCells",
  "repeatedName",
  "sexGuess",
  "weightRounded",
  "verifiedLinkKept",
] as const;

export const PROBLEM_CODES = [...ERROR_CODES, ...NOTICE_CODES] as const;

export type ProblemCode = (typeof PROBLEM_CODES)[number];

/** `columnIndex` is null where the whole row is meant. */
export type Cell = { rowNumber: number; columnIndex: number | null; text: string };

export type ImportProblem = Cell & {
  code: ProblemCode;
  severity: "error" | "notice";
  detail: string | null;
};

export type ReportProblem = (code: ProblemCode, cell: Cell, detail?: string) => void;

const MAX_EXCERPT_LENGTH = 60;

export function createProblem(code: ProblemCode, cell: Cell, detail?: string): ImportProblem {
  const isError = ERROR_CODES.some((errorCode) => errorCode === code);
  return {
    ...cell,
    text: toExcerpt(cell.text),
    code,
    severity: isError ? "error" : "notice",
    detail: detail ?? null,
  };
}

export function toExcerpt(text: string): string {
  if (text.length <= MAX_EXCERPT_LENGTH) return text;
  return `${text.slice(0, MAX_EXCERPT_LENGTH).replace(/\p{Surrogate}$/u, "")}…`;
}
