import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import createClient, { type Client } from "openapi-fetch";

import type { paths } from "../../src/api/schema";
import { apiUrl } from "./addresses";

export type TestUser = {
  id: string;
  handle: string;
  token: string;
  /** Rejects on a non-2xx status, with the status and the body in the message. */
  api: Client<paths>;
};

/** Three different JPEG files, for uploads and the file chooser. */
export const PHOTO_PATHS = [
  path.join(__dirname, "photos/gecko-1.jpg"),
  path.join(__dirname, "photos/gecko-2.jpg"),
  path.join(__dirname, "photos/gecko-3.jpg"),
] as const;

async function fetchSuccessfully(request: Request): Promise<Response> {
  const response = await fetch(request);
  if (response.ok) return response;
  throw new Error(
    `${request.method} ${request.url} returned ${response.status}: ${await response.text()}`,
  );
}

export function postToDevApi(route: string, body: object): Promise<Response> {
  return fetchSuccessfully(
    new Request(`${apiUrl}/dev/${route}`, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    }),
  );
}

/** Starts a session for `handle`, creating a discoverable user if there is none. */
export async function signIn(handle: string, role?: "moderator"): Promise<TestUser> {
  const response = await postToDevApi("sessions", { handle, role });
  const { token, user }: { token: string; user: { id: string } } = await response.json();
  const api = createClient<paths>({
    baseUrl: apiUrl,
    headers: { Authorization: `Bearer ${token}` },
    fetch: fetchSuccessfully,
  });
  return { id: user.id, handle, token, api };
}

/** Creates a user whose handle is `handlePrefix` (at most 13 characters) and a unique suffix. */
export function createUser(handlePrefix = "keeper", role?: "moderator"): Promise<TestUser> {
  return signIn(`${handlePrefix}_${randomUUID().slice(0, 6)}`, role);
}

/** Returns the media key. */
export async function uploadPhoto(
  user: TestUser,
  photoPath: string = PHOTO_PATHS[0],
): Promise<string> {
  const response = await fetchSuccessfully(
    new Request(`${apiUrl}/media?id=${randomUUID()}`, {
      method: "POST",
      headers: { Authorization: `Bearer ${user.token}`, "Content-Type": "image/jpeg" },
      body: await readFile(photoPath),
    }),
  );
  const { key }: { key: string } = await response.json();
  return key;
}
