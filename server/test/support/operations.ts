import document from "../../openapi.json";

export const METHODS = ["get", "patch", "post", "put", "delete"];

/** The operations of the OpenAPI document that use `method`. */
export function listOperations(method) {
  return Object.entries(document.paths).flatMap(([path, { [method]: operation }]) => {
    if (!operation) return [];
    const [[contentType, { schema }] = ["", {}]] = Object.entries(
      operation.requestBody?.content ?? {},
    );
    return [{ ...operation, path, method, contentType, bodySchema: schema }];
  });
}

function toUrlText(value) {
  return String(value).toWellFormed();
}

function toQueryString(values) {
  const entries = Object.entries(values ?? {}).filter(([, value]) => value !== undefined);
  return new URLSearchParams(entries.map(([name, value]) => [name, toUrlText(value)])).toString();
}

export function sendOperation({ method, path, contentType }, { caller, params, query, body }) {
  const url = path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(toUrlText(params[name])));
  const request = caller[method](`${url}?${toQueryString(query)}`);
  if (!contentType) return request;
  if (contentType.endsWith("json")) return request.type(contentType).send(JSON.stringify(body));
  return request.type(contentType).send(Buffer.isBuffer(body) ? body : toQueryString(body));
}
