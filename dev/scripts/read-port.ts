/** Reads a TCP port from the environment, or ends the process with a line that names the variable. */
export function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName];
  if (!value) return defaultPort;

  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    console.error(`${variableName} is "${value}", expected an integer from 1 to 65535`);
    process.exit(1);
  }
  return port;
}
