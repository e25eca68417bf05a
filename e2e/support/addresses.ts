import { readPort } from "../../dev/scripts/read-port";

export const apiPort = readPort("E2E_PORT", 3400);
// The dev API serves its test OpenID provider on apiPort + 1.
export const previewPort = apiPort + 2;

export const apiUrl = `http://localhost:${apiPort}`;
export const previewUrl = `http://localhost:${previewPort}`;
