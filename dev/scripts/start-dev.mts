import { concurrently } from "concurrently";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { readPort } from "./read-port";

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal)?.address;
  return address ?? exitWithError("--lan found no IPv4 network interface; set LAN_ADDRESS");
}

if (!existsSync("server/node_modules")) {
  exitWithError("server/node_modules is missing; run `npm ci --prefix server` first");
}

const { values: options } = parseArgs({ options: { lan: { type: "boolean" } } });
const hostname = options.lan ? process.env.LAN_ADDRESS || getLanAddress() : "localhost";
const apiPort = readPort("PORT", 3000);
const metroPort = readPort("METRO_PORT", 8081);
const previewPort = readPort("PREVIEW_PORT", 8082);
const apiUrl = `http://${hostname}:${apiPort}`;
const previewUrl = `http://localhost:${previewPort}`;

console.log(`
  Browser preview  ${previewUrl}
  API              ${apiUrl}
  Metro            http://${hostname}:${metroPort} (for npm run ios and npm run android)

  Press Ctrl-C to stop.
`);

const { result } = concurrently(
  [
    {
      name: "api",
      command: "npm run --silent dev",
      cwd: "server",
      env: {
        PORT: apiPort,
        HOST: options.lan ? hostname : "127.0.0.1",
        PUBLIC_URL: apiUrl,
        PREVIEW_URL: previewUrl,
      },
    },
    {
      name: "metro",
      command: `expo start --dev-client --port ${metroPort} ${options.lan ? "--lan" : "--localhost"}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: hostname },
    },
    {
      name: "preview",
      command: `expo start --web --localhost --port ${previewPort}`,
      cwd: "dev",
      env: { EXPO_PUBLIC_API_URL: apiUrl, BROWSER: "none" },
    },
  ],
  { prefix: "name", padPrefix: true, killOthersOn: ["failure", "success"] },
);

// The process that failed has already printed its reason.
result.catch(() => {
  process.exitCode = 1;
});
