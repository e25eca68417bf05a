import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_PATH = "assets/licenses/licenses.json";
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)([._-].*)?$/i;

/** Dependencies of Expo, React Native and Sentry that run only on the build machine. */
const BUILD_TOOL_PATTERN = new RegExp(
  [
    "^@babel/(?!runtime$)",
    "^@expo/(cli|config|env|fingerprint|image-utils|json-file|metro$|metro-config|plist|prebuild|local-build|require-utils|schema|spawn|devtools|log-box)",
    "^@(jest|jridgewell)/",
    "^@react-native/(babel|codegen|community-cli|debugger|dev-middleware|gradle|metro)",
    "^@sentry/(cli|babel|bundler|expo-upload)",
    "^@testing-library/",
    "^@types/",
    "^(babel|hermes|jest|metro)-",
    "^(expo-modules-cli|flow-parser|xml2js)$",
    "^(commander|expo-modules-autolinking|glob|tinyglobby|ws|yargs)$",
    "^react-devtools",
  ].join("|"),
);

/** Bundled data that is not an npm package. */
const ASSET_LICENSES = [
  { name: "Noto Serif KR", license: "OFL-1.1", filePaths: ["assets/fonts/OFL.txt"] },
  { name: "Unicode CLDR", license: "Unicode-3.0", filePaths: ["assets/licenses/unicode.txt"] },
];

const STANDARD_LICENSE_FILES: Record<string, string | undefined> = {
  MIT: "node_modules/react/LICENSE",
  ISC: "node_modules/supercluster/LICENSE",
};

type LockedPackage = { license?: string; dependencies?: Record<string, string> };

const lockedPackages: Record<string, LockedPackage | undefined> = JSON.parse(
  readFileSync("package-lock.json", "utf8"),
).packages;

/** Node's module resolution, over the lock file's directories. */
function resolveDirectory(name: string, parentDirectory: string): string {
  const directory = path.posix.join(parentDirectory, "node_modules", name);
  if (lockedPackages[directory]) return directory;
  if (parentDirectory === ".") throw new Error(`package-lock.json has no entry for ${name}`);
  return resolveDirectory(name, path.posix.dirname(parentDirectory));
}

function collectPackages(directory: string, directoriesByName: Map<string, string>) {
  for (const name of Object.keys(lockedPackages[directory]?.dependencies ?? {})) {
    if (BUILD_TOOL_PATTERN.test(name) || directoriesByName.has(name)) continue;
    const dependencyDirectory = resolveDirectory(name, directory || ".");
    directoriesByName.set(name, dependencyDirectory);
    collectPackages(dependencyDirectory, directoriesByName);
  }
  return directoriesByName;
}

function findLicenseFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(({ name }) => path.join(directory, name));
}

/** Joins wrapped lines, so that the text reflows on a phone and equal paragraphs compare equal. */
function readParagraphs(filePath: string): string[] {
  return readFileSync(filePath, "utf8")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "");
}

/** For a package that names its license but ships no text: another package's terms for it. */
function readStandardTerms(license: string): string[] {
  const filePath = STANDARD_LICENSE_FILES[license];
  if (!filePath) throw new Error(`STANDARD_LICENSE_FILES has no entry for license "${license}"`);
  return readParagraphs(filePath).filter((paragraph) => !paragraph.startsWith("Copyright"));
}

const packageLicenses = [...collectPackages("", new Map())].map(([name, directory]) => ({
  name,
  license: lockedPackages[directory]?.license ?? "",
  filePaths: findLicenseFiles(directory),
}));

// Most texts differ only in their copyright line, so each paragraph is stored once.
const paragraphs: string[] = [];
function storeParagraph(paragraph: string): number {
  if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
  return paragraphs.indexOf(paragraph);
}

const projects = [...packageLicenses, ...ASSET_LICENSES]
  .sort((left, right) => left.name.localeCompare(right.name, "en"))
  .map(({ name, license, filePaths }) => {
    const text =
      filePaths.length > 0 ? filePaths.flatMap(readParagraphs) : readStandardTerms(license);
    return { name, license, paragraphIndexes: text.map(storeParagraph) };
  });

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ projects, paragraphs })}\n`);
console.log(`${OUTPUT_PATH}: ${projects.length} projects, ${paragraphs.length} paragraphs`);
