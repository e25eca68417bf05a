import { randomUUID } from "node:crypto";
import request from "supertest";
import { createImage } from "./images.ts";
import { connectSocket } from "./test-socket.ts";

/** supertest requests to the server, with the bearer token if there is one. */
export function createTestClient(serverUrl, token = undefined) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const sendRequest = (method, path, body) =>
    request(serverUrl)[method](path).set(headers).send(body);

  const postFile = (path, file) =>
    request(serverUrl).post(path).set(headers).type("application/octet-stream").send(file);

  return {
    token,
    get: (path, query = {}) => request(serverUrl).get(path).set(headers).query(query),
    post: (path, body = undefined) => sendRequest("post", path, body),
    put: (path, body = undefined) => sendRequest("put", path, body),
    patch: (path, body = undefined) => sendRequest("patch", path, body),
    delete: (path, body = undefined) => sendRequest("delete", path, body),
    postFile,
    /** Uploads a small JPEG and resolves to its key. */
    async uploadPhoto() {
      const file = await createImage().jpeg().toBuffer();
      return (await postFile(`/media?id=${randomUUID()}`, file).expect(201)).body.key;
    },
    connectSocket: () => connectSocket(serverUrl, token),
  };
}
