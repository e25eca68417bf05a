import licenses from "@/assets/licenses/licenses.json";

import packageManifest from "../../../../package.json";

it("the output of `npm run generate:licenses` lists every dependency of the app", () => {
  const listedNames = licenses.projects.map(({ name }) => name);

  const missingNames = Object.keys(packageManifest.dependencies).filter(
    (name) => !listedNames.includes(name),
  );

  expect(missingNames).toEqual([]);
});
