import { describe, expect, it } from "vitest";
import { createGecko, createWeight } from "../support/geckos.ts";
import { getGeckosByName, importFile, readFixture } from "../support/imports.ts";
import { createSharedGecko, shareGecko } from "../support/sharing.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function getPage(url) {
  return (await server.getPublicUrl(url).expect(200)).text;
}

/** The page, the certificate and the label, which follow the same rules. */
async function getViews(user, gecko) {
  const getDocument = async (kind) =>
    (await user.get(`/geckos/${gecko.id}/documents/${kind}`).expect(200)).text;
  const views = [
    await getPage(gecko.url),
    await getDocument("certificate"),
    await getDocument("label"),
  ];
  return views.map((view) => view.replace(/base64,[^")]*/g, ""));
}

describe("the page", () => {
  it("shows the traits, growth, pedigree and coefficient", async () => {
    const user = await server.createUser();
    await importFile(user, readFixture("clean.csv"), { visibility: "public" });
    const { Pumpkin } = await getGeckosByName(user);
    await createWeight(user, Pumpkin.id, { date: "2026-01-05", grams: 20 });

    const page = await getPage(await shareGecko(user, Pumpkin.id));

    for (const expectedText of [
      "Portholes",
      "May 23, 2024",
      "from 20.0 g (Jan 5, 2026) to 31.5 g (Jan 5, 2027)",
      "Basalt",
      "Recorded by owner",
      "Atlas",
      "Stated by keeper",
      "Appears 2×",
      "12.5%",
      "Incomplete pedigree",
      `crestkin://geckos/${Pumpkin.id}`,
    ]) {
      expect(page).toContain(expectedText);
    }
  });

  it("is closed to search engines and caches", async () => {
    const gecko = await createSharedGecko(await server.createUser());

    const { headers } = await server.getPublicUrl(gecko.url).expect(200);

    expect(headers["x-robots-tag"]).toContain("noindex");
    expect(headers["cache-control"]).toBe("no-store");
  });

  it("has link-preview tags", async () => {
    const user = await server.createUser();
    const gecko = await createSharedGecko(user, { photoKeys: [await user.uploadPhoto()] });

    const text = await getPage(gecko.url);

    expect(text).toContain('property="og:title" content="Ember · Pedigree"');
    const imageUrl = /og:image" content="([^"]+)"/.exec(text)[1].replaceAll("&amp;", "&");
    await server.getPublicUrl(imageUrl).expect(200);
  });

  it("follows the browser's language", async () => {
    const gecko = await createSharedGecko(await server.createUser(), { morph: "lilly-white" });

    const response = await server.getPublicUrl(gecko.url).set("Accept-Language", "ko-KR,en;q=0.5");

    expect(response.text).toContain("Crestkin에서 열기");
  });
});

describe("every view", () => {
  it("names the base colour and the combination", async () => {
    const user = await server.createUser();
    const gecko = await createSharedGecko(user, { morph: "Frappuccino", traits: ["red"] });

    for (const view of await getViews(user, gecko)) expect(view).toContain("Red Frappuccino");
  });

  it("keeps users' text as text", async () => {
    const text = '"><script>x</script>';
    const user = await server.createUser({ displayName: text });
    const sire = await createGecko(user, { name: text, sex: "male", visibility: "public" });
    const gecko = await createSharedGecko(user, {
      name: text,
      idCode: text,
      morph: text,
      sireId: sire.id,
    });

    for (const view of await getViews(user, gecko)) {
      expect(view).not.toContain("<script");
      expect(view).toContain("&quot;&gt;&lt;script&gt;");
    }
  });

  it("leaves out notes, location and private ancestors", async () => {
    const user = await server.createUser({ country: "KR" });
    const sire = await createGecko(user, { name: "SECRET sire", idCode: "SECRET-1", sex: "male" });
    const gecko = await createSharedGecko(user, { notes: "SECRET note", sireId: sire.id });
    await createWeight(user, gecko.id, { note: "SECRET weighing" });

    const views = await getViews(user, gecko);

    expect(views.join()).not.toMatch(new RegExp(`SECRET|${sire.id}|Korea|\\bKR\\b`));
    expect(views[0]).toContain("Private ancestor");
  });
});

describe("another keeper's gecko", () => {
  async function createLinkedGeckos() {
    const [user, breeder] = [
      await server.createUser(),
      await server.createUser({ handle: "nordgeck" }),
    ];
    await importFile(breeder, ["Name,ID,Sex,Sire", "Onyx,NG-7,m,Atlas"], { visibility: "public" });
    const { Onyx: sire } = await getGeckosByName(breeder);
    const gecko = await createSharedGecko(user, { sireId: sire.id });
    return { user, breeder, sire, gecko };
  }

  async function verifySireLink(breeder, gecko) {
    const { nodes } = (await breeder.get(`/geckos/${gecko.id}/lineage`)).body;
    await breeder.post(`/parent-links/${nodes[1].link.id}/verify`);
  }

  it("shows only its link state", async () => {
    const { gecko } = await createLinkedGeckos();

    const page = await getPage(gecko.url);

    expect(page).toContain("Another keeper’s gecko");
    expect(page).toContain("Awaiting confirmation");
  });

  it("names neither itself, its stated ancestors nor its keeper", async () => {
    const { user, breeder, gecko } = await createLinkedGeckos();
    await verifySireLink(breeder, gecko);

    const views = await getViews(user, gecko);

    expect(views.join()).not.toMatch(/Onyx|NG-7|Atlas|nordgeck/);
    expect(views[0]).toContain("Confirmed by its owner");
  });

  it("is named once it has a share link, which itself stays secret", async () => {
    const { breeder, sire, gecko } = await createLinkedGeckos();
    await verifySireLink(breeder, gecko);
    const sireUrl = await shareGecko(breeder, sire.id);

    const page = await getPage(gecko.url);

    expect(page).toContain("Onyx");
    expect(page).toContain("Confirmed by @nordgeck");
    expect(page).not.toContain(sireUrl);
  });
});

it("a certificate needs a share link", async () => {
  const user = await server.createUser();
  const gecko = await createGecko(user, { visibility: "public" });

  const response = await user.get(`/geckos/${gecko.id}/documents/certificate`).expect(409);

  expect(response.body.code).toBe("share_link_required");
});
