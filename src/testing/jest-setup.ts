/// <reference types="jest" />
import { storagesById } from "./fake-storage";
import { setFontScale } from "./font-scale";

// React Native's mock reports a fontScale of 2, which selects the large-text layouts.
beforeEach(() => setFontScale(1));

afterEach(() => {
  storagesById.forEach((storage) => storage.clearAll());
});
