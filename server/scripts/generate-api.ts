import { writeFile } from "node:fs/promises";
import openapiTypescript, { astToString, COMMENT_HEADER } from "openapi-typescript";
import { buildApi } from "../src/api.ts";
import { buildOpenApiDocument } from "./build-openapi.ts";

const documentJson = `${JSON.stringify(buildOpenApiDocument(buildApi()), null, 2)}\n`;
await writeFile(new URL("../openapi.json", import.meta.url), documentJson);

const typeNodes = await openapiTypescript(documentJson, { defaultNonNullable: false });
await writeFile(
  new URL("../../src/api/schema.d.ts", import.meta.url),
  COMMENT_HEADER + astToString(typeNodes),
);
