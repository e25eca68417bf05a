import { createHash, hkdfSync, randomBytes } from "node:crypto";
import { CompactEncrypt, compactDecrypt } from "jose";

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** SHA-256 in base64url: how tokens are stored, and also PKCE's S256 transformation. */
export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

function deriveEncryptionKey(secretKey: string): Uint8Array {
  return new Uint8Array(hkdfSync("sha256", secretKey, "", "provider refresh tokens", 32));
}

export function encryptToken(secretKey: string, token: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(deriveEncryptionKey(secretKey));
}

export async function decryptToken(secretKey: string, encryptedToken: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedToken, deriveEncryptionKey(secretKey));
  return Buffer.from(plaintext).toString();
}
