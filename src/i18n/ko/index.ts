import activity from "./activity";
import auth from "./auth";
import comments from "./comments";
import common from "./common";
import discover from "./discover";
import feed from "./feed";
import geckos from "./geckos";
import growth from "./growth";
import imports from "./imports";
import keepers from "./keepers";
import lineage from "./lineage";
import messages from "./messages";
import moderation from "./moderation";
import pairing from "./pairing";
import queue from "./queue";
import safety from "./safety";
import settings from "./settings";
import sharing from "./sharing";
import stories from "./stories";

export const ko = {
  ...activity,
  ...auth,
  ...comments,
  ...common,
  ...discover,
  ...feed,
  ...geckos,
  ...growth,
  ...imports,
  ...keepers,
  ...lineage,
  ...messages,
  ...moderation,
  ...pairing,
  ...queue,
  ...safety,
  ...settings,
  ...sharing,
  ...stories,
  errors: {
    ...activity.errors,
    ...auth.errors,
    ...comments.errors,
    ...common.errors,
    ...discover.errors,
    ...feed.errors,
    ...geckos.errors,
    ...growth.errors,
    ...imports.errors,
    ...keepers.errors,
    ...lineage.errors,
    ...messages.errors,
    ...moderation.errors,
    ...pairing.errors,
    ...queue.errors,
    ...safety.errors,
    ...settings.errors,
    ...sharing.errors,
    ...stories.errors,
  },
};
