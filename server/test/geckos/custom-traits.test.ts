import { expect, it } from "vitest";
import { createGecko } from "../support/geckos.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

it("warns about a pair whose custom text names Lilly White", async () => {
  const owner = await server.createUser();
  const male = await createGecko(owner, { sex: "male", morph: "lilly-white line" });
  const female = await createGecko(owner, { sex: "female", traits: ["High white LW project"] });

  const { body } = await owner.get("/pairing", { maleId: male.id, femaleId: female.id });

  expect(body.geneOdds[0].outcomes[0]).toMatchObject({ risk: "lethal", probability: 0.25 });
});

it("lets the owner remove a gene that saved text did not mean", async () => {
  const owner = await server.createUser();
  const { id } = await createGecko(owner, { morph: "Lily Pad line" });

  const { body } = await owner.patch(`/geckos/${id}`, { traits: [] });

  expect(body).toMatchObject({ morph: "Lily Pad line", traits: [] });
});
