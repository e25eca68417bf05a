import { screen, userEvent } from "@testing-library/react-native";

import { createCurrentUser } from "@/testing/factories";
import { createGecko, serveCollection } from "@/testing/gecko-factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";

function openMatches(sex) {
  const user = createCurrentUser();
  serveCollection([createGecko({ id: "ember", sex, owner: user })]);
  return renderApp("/geckos/ember/matches", { user });
}

describe("MatchesScreen", () => {
  it("keeps the goals editable when the server refuses the ranking", async () => {
    apiServer.use(
      http.get("/geckos/{id}/suggestions", ({ response }) =>
        response.untyped(createProblemResponse(422, "validation_failed")),
      ),
    );

    await openMatches("female");

    await screen.findByText("Couldn’t load this");
    expect(screen.getByRole("button", { name: "Add a goal trait" })).toBeOnTheScreen();
  });

  it("leads from an unsexed gecko to its editor", async () => {
    const app = await openMatches("unsexed");

    await userEvent.press(await screen.findByRole("button", { name: "Edit gecko" }));

    expect(app.getPathnameWithParams()).toBe("/gecko-editor?id=ember");
  });
});
