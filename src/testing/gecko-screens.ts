import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router, type Href } from "expo-router";

import type { Schemas } from "@/api/types";

import { createCurrentUser } from "./factories";
import { createGecko, createWeightEntry, serveCollection } from "./gecko-factories";
import { apiServer, http } from "./mock-api";
import { renderApp } from "./render-app";

type ScreenData = {
  geckoFields?: Partial<Schemas["Gecko"]>;
  entryFields?: Partial<Schemas["WeightEntry"]>[];
  userFields?: Parameters<typeof createCurrentUser>[0];
};

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens a screen above a Geckos tab with one gecko, and records the body of every write. */
export async function openGeckoScreen(
  href: Href | ((geckoId: string) => Href),
  { geckoFields, entryFields = [], userFields }: ScreenData = {},
) {
  const user = createCurrentUser(userFields);
  const gecko = createGecko({ ownerId: user.id, ...geckoFields });
  const entries = entryFields.map((fields) => createWeightEntry({ geckoId: gecko.id, ...fields }));
  const bodies: unknown[] = [];
  async function recordBody<Body>(request: { json: () => Promise<Body> }) {
    const body = await request.json();
    bodies.push(body);
    return body;
  }
  serveCollection([gecko], entries);
  apiServer.use(
    http.post("/geckos", async ({ request, response }) =>
      response(201).json({ ...gecko, ...(await recordBody(request)) }),
    ),
    http.patch("/geckos/{id}", async ({ request, response }) =>
      response(200).json({ ...gecko, ...(await recordBody(request)) }),
    ),
    http.post("/geckos/{id}/weights", async ({ request, response }) =>
      response(201).json({ geckoId: gecko.id, note: null, ...(await recordBody(request)) }),
    ),
  );
  const app = await renderApp("/geckos", { user });
  await screen.findByRole("radio", { name: "All 1" });
  await act(() => router.push(typeof href === "function" ? href(gecko.id) : href));
  const waitForClose = () => waitFor(() => expect(app.getPathname()).toBe("/geckos"));
  return { ...app, bodies, waitForClose };
}
