// The entry point of the child process that encodes photos.
import { toChildResult } from "../../child-process/child-result.ts";
import { processImage } from "./image-processing.ts";

export default function handleEncodeRequest(filePath: string) {
  return toChildResult(processImage(filePath));
}
