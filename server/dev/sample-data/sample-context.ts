import { randomUUID } from "node:crypto";
import type { Duration } from "date-fns";
import { sub } from "date-fns/sub";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import type { Context } from "../../src/context.ts";
import type { UserRow } from "../../src/db/schema/users.ts";
import { storeImage } from "../../src/modules/media/service.ts";
import { createViewer } from "../../src/modules/visibility/viewer.ts";
import { loadIllustration, type Illustration } from "./illustrations.ts";

const RANDOM_SEED = 2016;

export type SampleContext = ReturnType<typeof createSampleContext>;

/** What each feature's sample data is built with. Its random numbers repeat on every run. */
export function createSampleContext(context: Context, keepers: UserRow[]) {
  const generator = xoroshiro128plus(RANDOM_SEED);
  const photoKeys = new Map<string, Promise<string>>();

  function getKeeper(handle: string): UserRow {
    const keeper = keepers.find((candidate) => candidate.handle === handle);
    if (!keeper) throw new Error(`No sample keeper has the handle "${handle}"`);
    return keeper;
  }

  function getPastDate(age: Duration): Date {
    return sub(context.clock.now(), age);
  }

  /** The arguments with which a service function acts as `handle`, `age` ago. */
  function actAs(handle: string, age: Duration = {}) {
    const now = getPastDate(age);
    const user = getKeeper(handle);
    const pastContext: Context = { ...context, clock: { now: () => now } };
    return { context: pastContext, user, viewer: createViewer(user, now) };
  }

  async function storeIllustration(ownerId: string, illustration: Illustration): Promise<string> {
    const key = randomUUID();
    await storeImage(context, ownerId, key, await loadIllustration(illustration));
    return key;
  }

  /** The key of the owner's upload of this illustration, which is stored on first use. */
  function getPhotoKey(ownerId: string, illustration: Illustration): Promise<string> {
    const cacheKey = `${ownerId}/${illustration}`;
    const key = photoKeys.get(cacheKey) ?? storeIllustration(ownerId, illustration);
    photoKeys.set(cacheKey, key);
    return key;
  }

  /** Both ends included. */
  function getRandomInteger(min: number, max: number): number {
    return uniformInt(generator, min, max);
  }

  function pickRandom<Item>(items: readonly Item[]): Item {
    const item = items[getRandomInteger(0, items.length - 1)];
    if (item === undefined) throw new Error("items is empty");
    return item;
  }

  return {
    context,
    keepers,
    getKeeper,
    getPastDate,
    actAs,
    getPhotoKey,
    getRandomInteger,
    pickRandom,
  };
}
