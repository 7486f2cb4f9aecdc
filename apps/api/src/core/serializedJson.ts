/**
 * The JSON text of a `Value`. Polygons and tracks go from PostgreSQL to a socket in this form, since
 * parsing and serializing megabytes of numbers would block the event loop.
 */
export class SerializedJson<Value> {
  declare private readonly valueType?: Value;

  constructor(readonly text: string) {}
}

export type Serializable<Value> = Value | SerializedJson<Value>;

export function serializeJson(value: unknown): string {
  return value instanceof SerializedJson ? value.text : JSON.stringify(value);
}

/** Omits undefined fields, as `JSON.stringify` does. */
export function buildJsonObject<Value extends object>(
  fields: NoInfer<{ [Key in keyof Value]: Serializable<Value[Key]> }>,
): SerializedJson<Value> {
  const members = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${JSON.stringify(key)}:${serializeJson(value)}`);
  return new SerializedJson(`{${members.join()}}`);
}

export function buildJsonArray<Element>(
  elements: SerializedJson<Element>[],
): SerializedJson<Element[]> {
  return new SerializedJson(`[${elements.map(serializeJson).join()}]`);
}
