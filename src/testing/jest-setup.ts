/// <reference types="jest" />
import { storagesById } from "./fake-storage";

afterEach(() => {
  storagesById.forEach((storage) => storage.clearAll());
});
