import { AwsClient } from "aws4fetch";
import type { MediaStorage } from "./media-storage.ts";

const REQUEST_TIMEOUT_MS = 30_000;
const RETRY_COUNT = 3;

/** `s3Url` is a path-style bucket address with credentials: `https://KEY:SECRET@host/bucket`. */
export function createS3Storage(s3Url: string, region: string): MediaStorage {
  const { username, password, origin, pathname } = new URL(s3Url);
  const bucketUrl = origin + pathname.replace(/\/$/, "");
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    service: "s3",
    region,
    retries: RETRY_COUNT,
  });

  /** Resolves to the response body, or to undefined when a GET or DELETE finds no object. */
  async function sendRequest(method: "GET" | "PUT" | "DELETE", name: string, body?: Uint8Array) {
    const response = await client.fetch(`${bucketUrl}/${name}`, {
      method,
      body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const content = Buffer.from(await response.arrayBuffer());
    if (response.ok) return content;
    if (response.status === 404 && method !== "PUT") return undefined;
    throw new Error(`S3 ${method} ${name} answered ${response.status}`);
  }

  return {
    async writeFile(name, content) {
      await sendRequest("PUT", name, content);
    },
    readFile: (name) => sendRequest("GET", name),
    async deleteFile(name) {
      await sendRequest("DELETE", name);
    },
  };
}
