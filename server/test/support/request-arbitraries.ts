import * as fc from "fast-check";

const NESTED_ARRAY = JSON.parse("[".repeat(500) + "]".repeat(500));
const NIL_ID = "00000000-0000-0000-0000-000000000000";

const BAD_VALUES = [
  ...[undefined, null, true, -1, 0.5, 2 ** 31, 1e300, [], {}, NESTED_ARRAY, Array(2000).fill("a")],
  ...["", " ", "\0", "a\0b", "\ud800", "%", "_", "'", "\\", "{a,b}", "NaN", "@"],
  ...["__proto__", "constructor", "a".repeat(9000), "e\u0301".repeat(1500), "\ufdfa".repeat(99)],
  ...["0000-01-01", "2026-02-30", "9999-12-31", "1:99999", "1e-320"],
];

/** Every list's own form of position, at its limits, and forms that no list has. */
const CURSORS = [
  ...["1970-01-01T00:00:00Z", "9999-12-31T23:59:59.999Z", "0000-01-01T00:00:00Z"].map(
    (createdAt) => ({ createdAt, id: NIL_ID }),
  ),
  ...[null, 0, 0.5, 2 ** 47].map((sortValue) => ({ sortValue, id: NIL_ID })),
  ...[0, 2 ** 31 - 1, 2 ** 53, -1, null, "\0", {}, NESTED_ARRAY],
].map((position) => Buffer.from(JSON.stringify(position)).toString("base64url"));

/** Builds fast-check arbitraries from the OpenAPI `document`. */
export function createArbitraries(document, knownValues) {
  const resolveSchema = (schema) =>
    schema.$ref ? document.components.schemas[schema.$ref.split("/").at(-1)] : schema;

  function createValidValue(reference, name) {
    const schema = resolveSchema(reference);
    const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
    if (alternatives) return fc.oneof(...alternatives.map((item) => createValidValue(item, name)));
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (name === "cursor") return fc.constantFrom(...CURSORS);
    if (/handle/i.test(name)) return fc.constantFrom(...knownValues.handles);
    if (schema.format === "uuid" || (/ids$/i.test(name) && schema.type === "string")) {
      return knownValues.createIdArbitrary(name);
    }
    if (schema.format === "date") return fc.constantFrom("1900-01-01", "2024-02-29", "2027-01-10");
    if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
    switch ([schema.type].flat()[0]) {
      case "object":
        return fc.record(
          Object.fromEntries(
            Object.entries(schema.properties ?? {}).map(([key, item]) => [
              key,
              createValidValue(item, key),
            ]),
          ),
        );
      case "array":
        return fc.array(createValidValue(schema.items, name), { maxLength: 3 });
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

  function createFieldChange(part, name, schema, valueName = name) {
    const value = fc.oneof(
      { arbitrary: createValidValue(schema, valueName), weight: 2 },
      fc.constantFrom(...BAD_VALUES),
    );
    return fc.record({ part: fc.constant(part), name: fc.constant(name), value });
  }

  function listBodyChanges(reference) {
    const { format, properties = {} } = resolveSchema(reference);
    const body =
      format === "binary" ? fc.uint8Array().map(Buffer.from) : fc.constantFrom(...BAD_VALUES);
    return [
      fc.record({ part: fc.constant("body"), value: body }),
      ...Object.entries(properties).map(([name, schema]) =>
        createFieldChange("body", name, schema),
      ),
    ];
  }

  /** Lists of changes for `applyChanges`. They are short, so that most requests stay valid. */
  function createChanges({ path = "", parameters = [], bodySchema }) {
    const changes = [
      ...parameters.map(({ in: location, name, schema }) =>
        location === "path"
          ? createFieldChange("params", name, schema, name === "id" ? path.split("/")[1] : name)
          : createFieldChange("query", name, schema),
      ),
      ...(bodySchema ? listBodyChanges(bodySchema) : []),
    ];
    if (changes.length === 0) return fc.constant([]);
    const maxLength = Math.ceil(changes.length / 4);
    return fc.array(fc.oneof(...changes), { minLength: 1, maxLength });
  }

  return { createChanges };
}

/** A change without a `name` replaces the whole part. */
export function applyChanges(request, changes) {
  return changes.reduce(
    (changed, { part, name, value }) => ({
      ...changed,
      [part]: name ? { ...changed[part], [name]: value } : value,
    }),
    request,
  );
}
