import type { ImageRequireSource } from "react-native";

/** Drawings for Sign-in, empty states and morph tiles. They never stand in for a gecko's photo. */
export const illustrations = {
  signIn: require("@/assets/illustrations/sign-in.jpg"),
  axanthic: require("@/assets/illustrations/axanthic-portrait.jpg"),
  cappuccino: require("@/assets/illustrations/cappuccino-portrait.jpg"),
  halloweenHarlequin: require("@/assets/illustrations/halloween-harlequin-portrait.jpg"),
  extremeHarlequinLeaf: require("@/assets/illustrations/dark-extreme-harlequin-leaf.jpg"),
  lavenderPinstripe: require("@/assets/illustrations/lavender-pinstripe-portrait.jpg"),
  lillyWhite: require("@/assets/illustrations/lilly-white-portrait.jpg"),
  oliveFlame: require("@/assets/illustrations/olive-flame-portrait.jpg"),
  orangeTiger: require("@/assets/illustrations/orange-tiger-portrait.jpg"),
  redHarlequin: require("@/assets/illustrations/red-harlequin-portrait.jpg"),
  tricolorPinstripe: require("@/assets/illustrations/tricolor-pinstripe-portrait.jpg"),
  yellowDalmatian: require("@/assets/illustrations/yellow-dalmatian-portrait.jpg"),
  yellowDalmatianLeaf: require("@/assets/illustrations/yellow-dalmatian-leaf.jpg"),
} satisfies Record<string, ImageRequireSource>;
