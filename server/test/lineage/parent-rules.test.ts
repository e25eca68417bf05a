import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { findParentRefusals } from "../../src/modules/lineage/parent-rules.ts";
import { createGecko, postGecko } from "../support/geckos.ts";
import {
  createFemale,
  createMale,
  getNode,
  insertPedigree,
  listSiblingLine,
} from "../support/lineage.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();
let keeper;

beforeEach(async () => {
  keeper = await server.createUser();
});

describe("setting parents", () => {
  it("verifies a link between one owner's geckos", async () => {
    const sire = await createMale(keeper);
    const dam = await createFemale(keeper);

    const child = await createGecko(keeper, { sireId: sire.id, damId: dam.id });

    expect(child).toMatchObject({ sireId: sire.id, damId: dam.id, hasVerifiedBloodline: true });
    expect((await getNode(keeper, child.id, 2)).link).toMatchObject({
      state: "verified",
      isRecordedByOwner: true,
      confirmedByHandle: null,
    });
  });

  it("removes one parent and keeps the other", async () => {
    const dam = await createFemale(keeper);
    const child = await createGecko(keeper, {
      sireId: (await createMale(keeper)).id,
      damId: dam.id,
    });

    const { body } = await keeper.patch(`/geckos/${child.id}`, { sireId: null }).expect(200);

    expect(body).toMatchObject({ sireId: null, damId: dam.id, hasVerifiedBloodline: false });
  });

  it.each([
    ["sireId", "female", "sire"],
    ["sireId", "unsexed", "sire"],
    ["damId", "male", "dam"],
  ])("refuses %s with a %s gecko, and saves nothing", async (field, sex, role) => {
    const parent = await createGecko(keeper, { name: "Fig", sex });

    const { body } = await postGecko(keeper, { [field]: parent.id }).expect(422);

    expect(body).toMatchObject({ code: "parent_sex", values: { name: "Fig", sex, role } });
    expect(body.errors[0].field).toBe(field);
    expect((await keeper.get("/geckos")).body.items).toHaveLength(1);
  });

  it.each([
    ["2024-03-02", 422],
    ["2024-03-01", 201],
    [null, 201],
  ])(
    "answers a sire hatched on %s for a child of 2024-03-01 with %d",
    async (hatchDate, status) => {
      const sire = await createMale(keeper, { hatchDate });

      const response = await postGecko(keeper, { hatchDate: "2024-03-01", sireId: sire.id });

      expect(response.status).toBe(status);
    },
  );

  it("does not find a public gecko across a block", async () => {
    const breeder = await server.createUser();
    const sire = await createMale(breeder);
    await blockUser(breeder, keeper);

    const { body } = await postGecko(keeper, { sireId: sire.id });

    expect(body.code).toBe("parent_not_found");
  });

  it("does not find another keeper's private gecko, or an unknown id", async () => {
    const sire = await createMale(await server.createUser(), { visibility: "private" });

    const responses = [
      await postGecko(keeper, { sireId: sire.id }).expect(404),
      await postGecko(keeper, { sireId: randomUUID() }).expect(404),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual([
      "parent_not_found",
      "parent_not_found",
    ]);
  });
});

describe("the cycle rule", () => {
  it("refuses a gecko as its own parent", async () => {
    const gecko = await createMale(keeper);

    const { body } = await keeper.patch(`/geckos/${gecko.id}`, { sireId: gecko.id }).expect(422);

    expect(body.code).toBe("parent_cycle");
  });

  it("comes before the sex and hatch-date rules", async () => {
    const sire = await createMale(keeper, { hatchDate: "2020-01-01" });
    const daughter = await createFemale(keeper, { hatchDate: "2023-01-01", sireId: sire.id });

    const { body } = await keeper.patch(`/geckos/${sire.id}`, { sireId: daughter.id }).expect(422);

    expect(body.code).toBe("parent_cycle");
  });

  it("refuses a loop seven generations long", async () => {
    const ids = await insertPedigree(server, keeper, listSiblingLine(8));

    const { body } = await keeper.patch(`/geckos/${ids["male-0"]}`, { sireId: ids["male-7"] });

    expect(body.code).toBe("parent_cycle");
  });

  it("refuses a loop through a pending link", async () => {
    const sire = await createMale(keeper);
    const son = await createMale(await server.createUser(), { sireId: sire.id });

    const { body } = await keeper.patch(`/geckos/${sire.id}`, { sireId: son.id });

    expect(body.code).toBe("parent_cycle");
  });

  it("accepts exactly one of two concurrent opposite links", async () => {
    const other = await server.createUser();
    const pairs = await Promise.all(
      Array.from({ length: 4 }, () => Promise.all([createMale(keeper), createMale(other)])),
    );

    const statusPairs = await Promise.all(
      pairs.map(async ([first, second]) => {
        const responses = await Promise.all([
          keeper.patch(`/geckos/${first.id}`, { sireId: second.id }),
          other.patch(`/geckos/${second.id}`, { sireId: first.id }),
        ]);
        return responses.map(({ status }) => status).sort();
      }),
    );

    expect(statusPairs).toEqual(Array(4).fill([200, 422]));
  });
});

describe("findParentRefusals", () => {
  const male = { sex: "male", hatchDate: null, sireId: null, damId: null };

  it("lets one batch reverse a link", () => {
    const pedigree = new Map(Object.entries({ a: male, b: { ...male, sireId: "a" } }));
    const assignments = [
      { geckoId: "a", sireId: "b" },
      { geckoId: "b", sireId: null },
    ];

    expect(findParentRefusals(pedigree, assignments)).toEqual([]);
  });

  it("reports every refusal of a batch, including a cycle inside it", () => {
    const pedigree = new Map(Object.entries({ a: male, b: male }));
    const assignments = [
      { geckoId: "a", sireId: "b", damId: "b" },
      { geckoId: "b", sireId: "a" },
    ];

    expect(findParentRefusals(pedigree, assignments)).toEqual([
      { geckoId: "a", role: "dam", parentId: "b", code: "parent_sex" },
      { geckoId: "b", role: "sire", parentId: "a", code: "parent_cycle" },
    ]);
  });
});
