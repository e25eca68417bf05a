import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { geckoKeys } from "@/api/query-keys/geckos";
import { createProfile } from "@/testing/discover-factories";
import { createCurrentUser } from "@/testing/factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { renderWithProviders } from "@/testing/render-with-providers";
import { setOnline } from "@/testing/test-session";

import { KeeperProfile } from "../keeper-profile";
import { SuggestedKeepers } from "../suggested-keepers";

const profile = createProfile({ followerCount: 4 });
const findButton = (name) => screen.findByRole("button", { name });
const pressButton = async (name) => fireEvent.press(await findButton(name));

function serveFollows() {
  const methods = [];
  const recordRequest = ({ request, response }) => {
    methods.push(request.method);
    return response(204).empty();
  };
  apiServer.use(
    http.put("/users/{id}/follow", recordRequest),
    http.delete("/users/{id}/follow", recordRequest),
  );
  return methods;
}

beforeEach(() => {
  apiServer.use(
    http.get("/users/{id}", ({ response }) => response(200).json(profile)),
    http.get("/users/{id}/geckos", ({ response }) =>
      response(200).json({ items: [], nextCursor: null }),
    ),
    http.get("/discover/suggested-keepers", ({ response }) =>
      response(200).json({ items: [{ ...profile, distanceKm: 40, topMorphs: [] }] }),
    ),
  );
});

it("a follow changes the count and every other button for that keeper", async () => {
  serveFollows();
  await renderWithProviders(<KeeperProfile reference={profile.id} header={<SuggestedKeepers />} />);
  const getButtons = (name) => screen.getAllByRole("button", { name });
  await waitFor(() => expect(getButtons("Follow Fernhouse Geckos")).toHaveLength(2));

  await fireEvent.press(getButtons("Follow Fernhouse Geckos")[0]);

  await findButton("5 followers");
  expect(getButtons("Following Fernhouse Geckos")).toHaveLength(2);
});

it("two fast taps are sent in order and end unfollowed", async () => {
  const methods = serveFollows();
  await renderWithProviders(<KeeperProfile reference={profile.id} />);

  await pressButton("Follow Fernhouse Geckos");
  await pressButton("Following Fernhouse Geckos");

  await waitFor(() => expect(methods).toEqual(["PUT", "DELETE"]));
  await findButton("4 followers");
});

it("a follow shows offline and is sent once online", async () => {
  const methods = serveFollows();
  await renderWithProviders(<KeeperProfile reference={profile.id} />);
  await findButton("4 followers");
  await act(() => setOnline(false));
  await pressButton("Follow Fernhouse Geckos");
  await findButton("5 followers");

  await act(() => setOnline(true));

  await waitFor(() => expect(methods).toEqual(["PUT"]));
});

it("a refused follow is undone", async () => {
  let refuseFollow;
  const refusal = new Promise((resolve) => (refuseFollow = resolve));
  apiServer.use(
    http.put("/users/{id}/follow", async ({ response }) => response.untyped(await refusal)),
  );
  await renderWithProviders(<KeeperProfile reference={profile.id} />);
  await pressButton("Follow Fernhouse Geckos");
  await findButton("5 followers");

  refuseFollow(createProblemResponse(404, "not_found"));

  expect(await findButton("4 followers")).toBeOnTheScreen();
});

it("a suspended user cannot follow", async () => {
  const user = createCurrentUser({ status: "suspended" });

  await renderWithProviders(<KeeperProfile reference={profile.id} />, { user });

  expect(await findButton("Follow Fernhouse Geckos")).toBeDisabled();
});

it("the gecko count follows a sync of the collection", async () => {
  const { session } = await renderWithProviders(<KeeperProfile reference={profile.id} />);
  await findButton("0 geckos");
  apiServer.use(
    http.get("/users/{id}", ({ response }) => response(200).json({ ...profile, geckoCount: 1 })),
  );

  await act(() => session.queryClient.invalidateQueries({ queryKey: geckoKeys.all }));

  expect(await findButton("1 gecko")).toBeOnTheScreen();
});

it("a reported user sees that their profile is under review", async () => {
  const user = createCurrentUser({ id: profile.id, hidden: true, underReview: true });

  await renderWithProviders(<KeeperProfile reference={profile.id} />, { user });

  expect(await screen.findByText("Under review")).toBeOnTheScreen();
});

it("a keeper in the same cell is nearby, not 0 km away", async () => {
  apiServer.use(
    http.get("/discover/suggested-keepers", ({ response }) =>
      response(200).json({ items: [{ ...profile, distanceKm: 0, topMorphs: [] }] }),
    ),
  );

  await renderWithProviders(<SuggestedKeepers />);

  expect(await screen.findByText(/· Nearby$/)).toBeOnTheScreen();
});
