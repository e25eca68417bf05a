import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { LineageTab } from "@/components/lineage/lineage-tab";
import { OffspringTab } from "@/components/lineage/offspring-tab";
import { ParentFields } from "@/components/lineage/parent-fields";
import { PendingRequests } from "@/components/lineage/pending-requests";
import { useLineageLiveUpdates } from "@/hooks/lineage/use-lineage-live-updates";
import { useErrorMessage } from "@/hooks/use-error-message";
import { createCurrentUser, createUserSummary } from "@/testing/factories";
import {
  createLineage,
  createLineageNode,
  createParentLink,
  createRelative,
} from "@/testing/lineage-factories";
import { apiServer, http } from "@/testing/mock-api";
import { renderHookWithProviders, renderWithProviders } from "@/testing/render-with-providers";

let user, ember;

beforeEach(() => {
  user = createCurrentUser();
  ember = createRelative("Ember", { sex: "female", owner: user });
});

function serveSire(relative, linkFields = {}) {
  const nodes = [createLineageNode(1, ember), createLineageNode(2, relative, linkFields)];
  apiServer.use(
    http.get("/geckos/{id}/lineage", ({ response }) => response(200).json(createLineage(nodes))),
  );
}

/** Answers 204, and records the `id` of each request in the returned array. */
function recordRequests(method, path) {
  const ids = [];
  apiServer.use(
    http[method](path, ({ params, response }) => {
      ids.push(params.id);
      return response(204).empty();
    }),
  );
  return ids;
}

describe("LineageTab", () => {
  function LiveLineageTab() {
    useLineageLiveUpdates();
    return <LineageTab gecko={ember} />;
  }

  it("shows a verification as soon as the server announces it", async () => {
    serveSire(createRelative("Basalt"), { state: "pending" });
    const { socket } = await renderWithProviders(<LiveLineageTab />, { user });
    await screen.findByText("Sire of Ember · Pending confirmation");

    serveSire(createRelative("Basalt"), { isRecordedByOwner: false, confirmedByHandle: "mossy" });
    await act(() => socket.emitFromServer("lineage:changed", {}));

    expect(await screen.findByText("Sire of Ember · Confirmed by @mossy")).toBeOnTheScreen();
  });

  it("lets the requester cancel a pending link", async () => {
    serveSire(createRelative("Basalt"), { state: "pending" });
    const deletedIds = recordRequests("delete", "/parent-links/{id}");
    await renderWithProviders(<LineageTab gecko={ember} />, { user });

    await userEvent.press(await screen.findByText("Cancel the request for Basalt"));

    await waitFor(() => expect(deletedIds).toEqual(["link-2"]));
  });

  it("offers a suspended owner no empty slot to fill", async () => {
    serveSire({ kind: "private" });

    await renderWithProviders(<LineageTab gecko={ember} />, {
      user: { ...user, status: "suspended" },
    });

    expect(await screen.findByText("Unknown dam")).toBeOnTheScreen();
    expect(screen.queryByText("Add dam")).toBeNull();
  });
});

describe("ParentFields", () => {
  it("shows a private parent, for which the form has no id", async () => {
    serveSire({ kind: "private" });

    await renderWithProviders(
      <ParentFields geckoId="ember" sireId={null} damId={null} onChange={jest.fn()} />,
      { user },
    );

    expect(await screen.findByLabelText("Sire, Private ancestor")).toBeOnTheScreen();
    expect(screen.getByLabelText("Dam, Choose")).toBeOnTheScreen();
  });

  it("says what a request reveals when a parent is another keeper's", async () => {
    serveSire(createRelative("Basalt"), { state: "pending" });

    await renderWithProviders(
      <ParentFields geckoId="ember" sireId="basalt" damId={null} onChange={jest.fn()} />,
      { user },
    );

    expect(await screen.findByLabelText("Sire, Pending, Basalt")).toBeOnTheScreen();
    expect(screen.getByText(/even if it’s private/)).toBeOnTheScreen();
  });
});

describe("OffspringTab", () => {
  it("groups offspring by mate", async () => {
    const basalt = createRelative("Basalt");
    const items = [basalt, null, basalt].map((mate, index) => ({
      child: createRelative(`Hatchling ${index}`),
      mate,
      link: createParentLink({ id: `link-${index}` }),
    }));
    apiServer.use(
      http.get("/geckos/{id}/offspring", ({ response }) =>
        response(200).json({ items, nextCursor: null }),
      ),
    );

    await renderWithProviders(<OffspringTab gecko={{ ...ember, ownerId: user.id }} />, { user });

    const texts = await screen.findAllByText(/^(With|Hatchling) /);
    expect(texts).toEqual(
      ["With Basalt", "Hatchling 0", "Hatchling 2", "With an unknown mate", "Hatchling 1"].map(
        (text) => screen.getByText(text),
      ),
    );
  });
});

describe("PendingRequests", () => {
  const gecko = { name: "Pumpkin", sex: "unsexed", hatchDate: null, coverPhoto: null };
  const request = { id: "link-1", role: "sire", child: gecko, parent: gecko };

  it("rejects a link only after the keeper confirms", async () => {
    const parentLinks = [{ ...request, requester: createUserSummary() }];
    apiServer.use(
      http.get("/requests", ({ response }) => response(200).json({ parentLinks, transfers: [] })),
    );
    const rejectedIds = recordRequests("post", "/parent-links/{id}/reject");
    const { services } = await renderWithProviders(<PendingRequests />, { user });
    services.showConfirmation.mockResolvedValueOnce(false);

    await userEvent.press(await screen.findByRole("button", { name: "Reject" }));
    await userEvent.press(await screen.findByRole("button", { name: "Reject", busy: false }));

    await waitFor(() => expect(rejectedIds).toEqual(["link-1"]));
    expect(services.showConfirmation).toHaveBeenCalledTimes(2);
  });
});

describe("the parent rules' refusals", () => {
  it.each([
    [
      "parent_sex",
      { name: "Fig", role: "dam", sex: "unsexed" },
      "Fig is unsexed. A dam must be recorded as female.",
    ],
    [
      "parent_link_conflict",
      { name: "Basalt", kind: "gecko", relation: "sire" },
      "That contradicts the link to Basalt. Change or remove the sire first.",
    ],
    [
      "parent_link_conflict",
      { name: "", kind: "private", relation: "offspring" },
      "That contradicts the link to a private gecko. Remove that link first, or withdraw it on the Offspring tab.",
    ],
  ])("words %s with %j", async (code, values, expectedMessage) => {
    const { result } = await renderHookWithProviders(useErrorMessage);

    expect(result.current({ code, values })).toBe(expectedMessage);
  });
});
