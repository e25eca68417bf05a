import { randomUUID } from "node:crypto";
import { createGecko, createWeight } from "./geckos.ts";
import { createImage } from "./images.ts";
import { createExternalAncestor, createTransfer, getRequests } from "./lineage.ts";
import { createMessageInput } from "./messages.ts";
import { createComment, createPost } from "./posts.ts";
import { createDecision, postReport } from "./safety.ts";
import { createSharedGecko } from "./sharing.ts";
import { AUTHORIZE_QUERY, CODE_VERIFIER, getProviderAnswer, getSignInCode } from "./sign-in.ts";

const IMPORT_FILE = Buffer.from("Name,Sex,Hatch date,Weight,Sire\nPip,male,2024-03-01,12.5,Basalt");

const withId = ({ id }, request = {}) => ({ params: { id }, ...request });
const withNewId = (fields) => ({ id: randomUUID(), ...fields });

function createAccountExamples(server, { own }) {
  return {
    startSignIn: () => ({ query: { ...AUTHORIZE_QUERY, provider: "google" } }),
    completeSignIn: async () => ({
      params: { provider: "google" },
      query: await getProviderAnswer(server, "google", "subject-1"),
    }),
    completeSignInByForm: async () => ({
      params: { provider: "apple" },
      body: await getProviderAnswer(server, "apple", "subject-1"),
    }),
    createSession: async () => ({
      body: {
        code: await getSignInCode(server, "google", "subject-1"),
        codeVerifier: CODE_VERIFIER,
      },
    }),
    deleteSession: async () => ({ caller: await server.createUser() }),
    async completeProfileSetup() {
      const caller = await server.createUser({ termsAcceptedAt: null });
      return {
        caller,
        body: { handle: caller.handle, displayName: "Sam", hasAcceptedTerms: true },
      };
    },
    async deleteAccount() {
      const caller = await server.createUser();
      return { caller, query: { handle: caller.handle } };
    },
    checkHandle: () => ({ params: { handle: own.user.handle } }),
    uploadMedia: async () => ({ query: withNewId(), body: await createImage().jpeg().toBuffer() }),
    getMediaFile: () => ({
      params: { key: own.photoKey, size: "small" },
      query: Object.fromEntries(new URL(own.post.photos[0].urls.small).searchParams),
    }),
    getAsset: () => ({ params: { name: "icon.svg" } }),
    getLegalPage: () => ({ params: { page: "terms" } }),
    getLinkLandingPage: () => ({ params: { target: "posts", id: own.post.id } }),
  };
}

function createCommunityExamples(server, { own, other, moderator }) {
  const { user } = own;
  async function reportNewUser() {
    const target = await server.createUser();
    await postReport(await server.createUser(), "user", target.id).expect(201);
    return { targetType: "user", targetId: target.id };
  }
  return {
    createPost: () => ({ body: withNewId({ photoKeys: [own.photoKey] }) }),
    listPostsById: () => ({ query: { ids: other.post.id } }),
    updatePost: () => withId(own.post),
    deletePost: async () => withId(await createPost(user)),
    listHashtagPosts: () => ({ params: { tag: "ember" } }),
    createComment: () => withId(other.post, { body: withNewId({ text: "Lovely" }) }),
    updateComment: () => withId(own.comment, { body: { text: "Lovely colours" } }),
    deleteComment: async () => withId(await createComment(user, other.post.id)),
    recordStoryView: () => withId(other.story, { body: { seenPhotoCount: 1 } }),
    sendMessage: () => ({ body: createMessageInput(other.user) }),
    markMessagesRead: () => withId(other.user, { body: { sequenceNumber: 1 } }),
    // A block would hide the other keeper's records from every later request.
    blockUser: async () => withId(other.user, { caller: await server.createUser() }),
    createReport: async () => ({
      body: withNewId({
        targetType: "user",
        targetId: (await server.createUser()).id,
        reason: "spam",
      }),
    }),
    listModerationCases: () => ({ caller: moderator }),
    listModerationActions: () => ({ caller: moderator }),
    createModerationAction: async () => ({
      caller: moderator,
      body: withNewId({ ...(await reportNewUser()), type: "hide", reason: "spam" }),
    }),
    async undoModerationAction() {
      const { targetId } = await reportNewUser();
      return withId(await createDecision(moderator, "hide", "user", targetId), {
        caller: moderator,
      });
    },
  };
}

function createRecordExamples(server, { own, other }) {
  const { user } = own;
  // New counterparts, because a changed moderation request can hide or suspend the other keeper.
  async function requestLink() {
    await createGecko(await server.createUser(), { sireId: own.male.id });
    return withId((await getRequests(user)).parentLinks[0]);
  }
  const startTransfer = async (sender, recipient) =>
    withId(await createTransfer(sender, await createGecko(sender), recipient));
  return {
    createGecko: () => ({ body: withNewId({ name: "Pip", sex: "unsexed" }) }),
    updateGecko: () => withId(own.female),
    deleteGecko: async () => withId(await createGecko(user)),
    listOwnWeightEntries: () => ({ query: { geckoIds: own.female.id } }),
    createWeightEntry: () =>
      withId(own.male, {
        body: withNewId({ date: "2026-06-01", grams: 30, replaceExisting: true }),
      }),
    updateWeightEntry: () => ({ params: { id: own.female.id, entryId: own.weight.id } }),
    async deleteWeightEntry() {
      const { id } = await createGecko(user);
      return { params: { id, entryId: (await createWeight(user, id)).id } };
    },
    searchParentCandidates: () => ({ query: { idCode: other.male.idCode } }),
    verifyParentLink: requestLink,
    rejectParentLink: requestLink,
    async deleteParentLink() {
      const sire = await createGecko(other.user, { sex: "male", visibility: "public" });
      await createGecko(user, { sireId: sire.id });
      return withId((await getRequests(other.user)).parentLinks[0]);
    },
    createExternalAncestor: () => ({ body: withNewId({ name: "Atlas", sex: "male" }) }),
    updateExternalAncestor: () => withId(own.ancestor),
    deleteExternalAncestor: async () => withId(await createExternalAncestor(user)),
    createTransfer: async () => ({
      body: withNewId({ geckoId: (await createGecko(user)).id, handle: other.user.handle }),
    }),
    acceptTransfer: async () => startTransfer(await server.createUser(), user),
    declineTransfer: async () => startTransfer(await server.createUser(), user),
    cancelTransfer: async () => startTransfer(user, await server.createUser()),
    checkPairing: () => ({ query: { maleId: other.male.id, femaleId: own.female.id } }),
    countSearchResults: () => ({ query: { segment: "geckos" } }),
    previewImport: () => ({ body: IMPORT_FILE }),
    createImport: () => ({
      query: withNewId({ weightDate: "2027-01-05", skipErrors: "true" }),
      body: IMPORT_FILE,
    }),
    deleteShareLink: async () => withId(await createSharedGecko(user)),
    getSharePage: () => ({ params: { token: other.shareUrl.split("/").at(-1) } }),
    async getGeckoPhotoFile() {
      const key = await user.uploadPhoto();
      const { id } = await createGecko(user, { photoKeys: [key] });
      const { photoQuery } = (await user.get("/gecko-versions")).body;
      const query = Object.fromEntries(new URLSearchParams(photoQuery));
      return { params: { id, key, size: "small" }, query };
    },
    getGeckoDocument: () => ({ params: { id: own.female.id, kind: "certificate" } }),
  };
}

/**
 * Returns a function that makes a request that succeeds, for any operation. An operation that takes
 * only the id of a user, post, comment or gecko needs no entry above.
 */
export function createExampleFactory(server, fixture) {
  const { own, other } = fixture;
  const examples = {
    ...createAccountExamples(server, fixture),
    ...createCommunityExamples(server, fixture),
    ...createRecordExamples(server, fixture),
  };
  const recordsByResource = {
    users: other.user,
    posts: other.post,
    comments: other.comment,
    geckos: own.female,
  };
  return async ({ path, operationId, requestBody }) => ({
    caller: own.user,
    params: { id: recordsByResource[path.split("/")[1]]?.id },
    query: {},
    body: requestBody && {},
    ...(await examples[operationId]?.()),
  });
}
