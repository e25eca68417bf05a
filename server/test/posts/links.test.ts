import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createPost } from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({
  settings: { APPLE_TEAM_ID: "TEAM123456", ANDROID_CERTIFICATE_FINGERPRINTS: "AA:BB, CC:DD" },
});

describe("shared links", () => {
  it("look the same in a browser whether or not the post exists", async () => {
    const post = await createPost(await server.createUser());
    const unknownId = randomUUID();

    const page = await server.anonymous.get(`/open/posts/${post.id}`).expect(200);
    const unknownPage = await server.anonymous.get(`/open/posts/${unknownId}`).expect(200);

    expect(page.text).toContain(`href="crestkin://posts/${post.id}"`);
    expect(page.text.replace(post.id, unknownId)).toBe(unknownPage.text);
  });

  it("follow the browser's language", async () => {
    const page = await server.anonymous
      .get("/open/keepers/@mossy")
      .set("Accept-Language", "ko-KR,ko");

    expect(page.text).toContain("Crestkin에서 열기");
  });

  it("are refused with a malformed id", async () => {
    const response = await server.anonymous.get(`/open/posts/${encodeURIComponent("<b>")}`);

    expect(response.status).toBe(422);
  });

  it("are associated with the configured iOS app", async () => {
    const { body } = await server.anonymous.get("/.well-known/apple-app-site-association");

    expect(body.applinks.details).toEqual([
      { appIDs: ["TEAM123456.app.crestkin"], components: [{ "/": "/open/*" }] },
    ]);
  });

  it("are associated with the configured Android certificates", async () => {
    const { body } = await server.anonymous.get("/.well-known/assetlinks.json");

    expect(body[0].target).toEqual({
      namespace: "android_app",
      package_name: "app.crestkin",
      sha256_cert_fingerprints: ["AA:BB", "CC:DD"],
    });
  });
});
