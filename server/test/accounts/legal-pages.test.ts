import { describe, expect, it } from "vitest";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer({ settings: { OPERATOR_NAME: "Geckos & <Co>" } });

describe("GET /legal/:page", () => {
  it.each([
    ["terms", "en", "Terms"],
    ["rules", "en", "Community rules"],
    ["privacy", "en", "Privacy"],
    ["support", "en", "Support"],
    ["delete-account", "en", "Delete your account"],
    ["terms", "ko", "이용약관"],
  ])("serves %s in %s without a session", async (page, language, title) => {
    const response = await server.anonymous.get(`/legal/${page}`, { language }).expect(200);

    expect(response.type).toBe("text/html");
    expect(response.text).toContain(`<h1>${title}</h1>`);
  });

  it("shows the operator's contact from the configuration, escaped", async () => {
    const response = await server.anonymous.get("/legal/support").expect(200);

    expect(response.text).toContain("Geckos &amp; &lt;Co&gt;");
    expect(response.text).toContain('href="mailto:support@crestkin.test"');
  });

  it("refuses an unknown page", async () => {
    await server.anonymous.get("/legal/cookies").expect(422);
  });
});
