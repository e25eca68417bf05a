import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createCurrentUser } from "@/testing/factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { setOnline } from "@/testing/test-session";

import { createComment, openPost, pressButton } from "./open-post";

const getInput = () => screen.getByLabelText(/^Add a/);

describe("writing", () => {
  it("a reply mentions the commenter and joins the thread", async () => {
    const thread = createComment();
    const { requestBodies } = await openPost([thread]);

    await pressButton("Reply to nordgeck");
    expect(getInput()).toHaveDisplayValue("@nordgeck ");
    await fireEvent.changeText(getInput(), "@nordgeck thanks");
    await pressButton("Send comment");

    await screen.findByRole("button", { name: "Reply to mossy" });
    expect(requestBodies).toEqual([
      { id: expect.any(String), text: "@nordgeck thanks", parentId: thread.id },
    ]);
    expect(getInput()).toHaveDisplayValue("");
  });

  it("a mention completes from the people in the discussion", async () => {
    await openPost([createComment()]);

    await fireEvent.changeText(getInput(), "Ask @nor");
    await pressButton(/@nordgeck/);

    expect(getInput()).toHaveDisplayValue("Ask @nordgeck ");
  });

  it("a refused reply shows the reason and returns to the input", async () => {
    await openPost([createComment()]);
    apiServer.use(
      http.post("/posts/{id}/comments", ({ response }) =>
        response.untyped(createProblemResponse(422, "parent_comment_not_found")),
      ),
    );
    await pressButton("Reply to nordgeck");
    await fireEvent.changeText(getInput(), "A long answer");
    await pressButton("Send comment");

    await screen.findAllByText("Not sent: The comment you answered is no longer there.");
    await pressButton("Edit");

    expect(screen.getByLabelText("Add a comment…")).toHaveDisplayValue("A long answer");
  });

  it("mentions and hashtags are highlighted while typing", async () => {
    await openPost([]);

    await fireEvent.changeText(getInput(), "@tom_k님 #크레");

    expect(getInput().props.segments).toEqual([
      { text: "@tom_k", isHighlighted: true },
      { text: "님 ", isHighlighted: false },
      { text: "#크레", isHighlighted: true },
    ]);
  });

  it("starts in the input when the comment button opens a post without comments", async () => {
    await openPost([], { search: "?section=comments" });

    expect(getInput()).toHaveProp("autoFocus", true);
  });

  it("is replaced by a notice for a suspended user", async () => {
    await openPost([createComment()], { user: createCurrentUser({ status: "suspended" }) });

    expect(screen.queryByLabelText("Add a comment…")).toBeNull();
    expect(screen.queryByRole("button", { name: "Reply to nordgeck" })).toBeNull();
  });
});

describe("editing", () => {
  /** Opens the user's comment "Lovley" and types "Lovely" over it. */
  async function typeEdit({ draftText = "" } = {}) {
    const user = createCurrentUser();
    const thread = createComment({ author: user, text: "Lovley" });
    const editedTexts = [];
    apiServer.use(
      http.patch("/comments/{id}", async ({ request, response }) => {
        const { text } = await request.json();
        editedTexts.push(text);
        return response(200).json({ ...thread, text, editedAt: thread.createdAt });
      }),
    );
    const app = await openPost([thread], { user });
    await fireEvent.changeText(getInput(), draftText);
    await pressButton("Options for mossy’s comment");
    await pressButton("Edit comment");
    await fireEvent.changeText(await screen.findByDisplayValue("Lovley"), "Lovely");
    return { ...app, editedTexts };
  }

  it("shows offline, and is sent on reconnect", async () => {
    const { editedTexts } = await typeEdit();
    await setOnline(false);

    await pressButton("Save");
    expect(screen.getByText("Your edit · Sends when you’re back online")).toBeOnTheScreen();
    expect(screen.getByText("Lovely")).toBeOnTheScreen();
    await setOnline(true);

    await waitFor(() => expect(screen.queryByText(/Your edit/)).toBeNull());
    expect(editedTexts).toEqual(["Lovely"]);
    expect(screen.getByText(/edited/)).toBeOnTheScreen();
  });

  it("brings the draft of a new comment back", async () => {
    await typeEdit({ draftText: "Unfinished" });

    await pressButton("Save");

    expect(getInput()).toHaveDisplayValue("Unfinished");
  });

  it("restores the comment after a refusal, and keeps the edit as a draft", async () => {
    await typeEdit();
    apiServer.use(http.patch("/comments/{id}", () => createProblemResponse(404, "not_found")));

    await pressButton("Save");
    await pressButton("Edit draft");

    expect(screen.getByText("Lovley")).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue("Lovely");
  });

  it("asks before Reply drops the change", async () => {
    const { services } = await typeEdit();
    services.showConfirmation.mockResolvedValue(false);

    await pressButton("Reply to mossy");

    expect(services.showConfirmation).toHaveBeenCalledTimes(1);
    expect(getInput()).toHaveDisplayValue("Lovely");
  });
});
