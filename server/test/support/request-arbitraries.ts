import * as fc from "fast-check";

const NESTED_ARRAY = JSON.parse("[".repeat(500) + "]".repeat(500));
const encodeCursor = (position) => Buffer.from(JSON.stringify(position)).toString("base64url");

const BAD_VALUES = [
  ...[null, true, -1, 0.5, 2 ** 31, 1e300, [], {}, NESTED_ARRAY, Array(2000).fill("a")],
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "%",
    "_",
    "'",
    "\\",
    "__proto__",
    "constructor",
    "{a,b}",
    "NaN",
  ],
  ...[
    "a".repeat(9000),
    "e\u0301".repeat(3000),
    "0000-01-01",
    "2026-02-30",
    "9999-12-31",
    "1:99999",
  ],
];

const BAD_CURSORS = [
  "not-a-cursor",
  ...[null, -1, 2 ** 53, "\0", {}, [], NESTED_ARRAY].map(encodeCursor),
  encodeCursor({ createdAt: "0000-01-01T00:00:00Z", id: "00000000-0000-0000-0000-000000000000" }),
];

/** Builds fast-check arbitraries from `document`. Most values fit their schema; the rest do not. */
export function createArbitraries(document, knownValues) {
  function createValidValue(schema, name) {
    if (schema.$ref)
      return createValidValue(document.components.schemas[schema.$ref.split("/").at(-1)], name);
    const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
    if (alternatives) return fc.oneof(...alternatives.map((item) => createValidValue(item, name)));
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (name === "cursor") return fc.constantFrom(...BAD_CURSORS);
    if (/handle/i.test(name)) return fc.constantFrom(...knownValues.handles);
    if (schema.format === "uuid" || (/ids$/i.test(name) && schema.type === "string"))
      return knownValues.createId(name);
    if (schema.format === "date") return fc.constantFrom("1900-01-01", "2024-02-29", "2027-01-10");
    if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));

    switch ([schema.type].flat()[0]) {
      case "object":
        return createRecord(Object.entries(schema.properties ?? {}), schema.required ?? []);
      case "array":
        return fc.array(createValidValue(schema.items, name), {
          minLength: schema.minItems,
          maxLength: 3,
        });
      case "integer":
      case "number":
        return fc.integer({
          min: Math.ceil(schema.minimum ?? -5),
          max: Math.min(schema.maximum ?? 100, 2 ** 31 - 1),
        });
      case "boolean":
        return fc.boolean();
      default:
        return fc.oneof(fc.constantFrom(...knownValues.texts), fc.string({ unit: "grapheme" }));
    }
  }

  /** One field at most is bad, so that a request gets past the validation of the others. */
  function createRecord(properties, requiredNames) {
    if (properties.length === 0) return fc.constant({});
    const validFields = properties.map(([name, schema]) => {
      const value = createValidValue(schema, name);
      return [
        name,
        requiredNames.includes(name)
          ? value
          : fc.oneof(fc.constant(undefined), fc.constant(undefined), value),
      ];
    });
    const badField = fc.tuple(
      fc.constantFrom(...properties.map(([name]) => name)),
      fc.constantFrom(...BAD_VALUES),
    );
    return fc
      .tuple(fc.record(Object.fromEntries(validFields)), fc.option(badField, { freq: 2 }))
      .map(([record, field]) => (field ? { ...record, [field[0]]: field[1] } : { ...record }));
  }

  function createValue(schema) {
    return fc.oneof(
      { arbitrary: createValidValue(schema, ""), weight: 9 },
      fc.constantFrom(...BAD_VALUES),
    );
  }

  function createRequest(pathTemplate, { parameters = [], requestBody }) {
    const query = parameters.filter((parameter) => parameter.in === "query");
    const bodySchema = Object.values(requestBody?.content ?? {})[0]?.schema;
    const pathValues = parameters
      .filter((parameter) => parameter.in === "path")
      .map(({ name, schema }) => {
        const valueName = name === "id" ? pathTemplate.split("/")[1] : name;
        return fc.oneof(
          { arbitrary: createValidValue(schema, valueName), weight: 9 },
          fc.constantFrom("%", "\0", "@", "a".repeat(900)),
        );
      });
    return fc.record({
      path: fc
        .tuple(...pathValues)
        .map((values) =>
          values.reduce(
            (path, value) => path.replace(/\{\w+\}/, encodeURIComponent(value)),
            pathTemplate,
          ),
        ),
      query: createRecord(
        query.map(({ name, schema }) => [name, schema]),
        query.filter(({ required }) => required).map(({ name }) => name),
      ).map((values) =>
        new URLSearchParams(
          Object.entries(values).filter(([, value]) => value !== undefined),
        ).toString(),
      ),
      body: bodySchema ? createValue(bodySchema) : fc.constant(undefined),
    });
  }

  return { createRequest, createValue };
}
