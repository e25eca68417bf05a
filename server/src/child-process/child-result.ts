import { ApiError } from "../http/api-error.ts";

/** An ApiError loses its class between processes, so a refusal travels as a value. */
export type ChildResult<Output> =
  { output: Output } | { refusal: Pick<ApiError, "code" | "message" | "options"> };

export async function toChildResult<Output>(work: Promise<Output>): Promise<ChildResult<Output>> {
  try {
    return { output: await work };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message, options: error.options } };
  }
}
