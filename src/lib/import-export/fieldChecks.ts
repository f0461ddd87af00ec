import { err, ok, type Result } from "neverthrow";
import type { z } from "zod";
import type { FileLocation, ImportError } from "./types";

const MAX_VALUE_LENGTH = 60;

export function isObject(value: unknown): value is Record<PropertyKey, unknown> {
  return typeof value === "object" && value !== null;
}

/** Nested containers are abbreviated, so that the depth of `value` cannot overflow the stack. */
export function formatValue(value: unknown): string {
  const text = JSON.stringify(value, (_key, nested: unknown) =>
    nested !== value && isObject(nested) ? "…" : nested,
  );
  return text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;
}

export function extendLocation(location: FileLocation, ...keys: PropertyKey[]): FileLocation {
  const path = keys.reduce<string>((parent, key) => {
    if (typeof key === "number") return `${parent}[${key}]`;
    return parent === "" ? String(key) : `${parent}.${String(key)}`;
  }, location.path);
  return { ...location, path };
}

export function rejectField(
  location: FileLocation,
  value: unknown,
  reason: string,
): Result<never, ImportError> {
  if (value === undefined || value === null) return err({ code: "fieldMissing", location });
  return err({ code: "fieldInvalid", location, value: formatValue(value), reason });
}

/** Parses `record`, in which a null field counts as absent, and reports the first invalid field. */
export function parseRecord<Value>(
  schema: z.ZodType<Value>,
  record: unknown,
  location: FileLocation,
): Result<Value, ImportError> {
  if (!isObject(record) || Array.isArray(record)) {
    return rejectField(location, record, "Expected an object");
  }
  const fields = Object.entries(record).filter(([, value]) => value !== null);
  const parsed = schema.safeParse(Object.fromEntries(fields));
  if (parsed.success) return ok(parsed.data);
  const { path = [], message = "" } = parsed.error.issues[0] ?? {};
  const value = path.reduce<unknown>(
    (parent, key) => (isObject(parent) ? parent[key] : undefined),
    record,
  );
  return rejectField(extendLocation(location, ...path), value, message);
}

/** Reports the first of `values` that repeats an earlier one. */
export function checkUnique(
  values: readonly (string | number)[],
  getLocation: (index: number) => FileLocation,
): Result<void, ImportError> {
  const seenValues = new Set<string | number>();
  for (const [index, value] of values.entries()) {
    if (seenValues.has(value)) {
      return err({
        code: "duplicateValue",
        location: getLocation(index),
        value: formatValue(value),
      });
    }
    seenValues.add(value);
  }
  return ok();
}

/** Checks that the ids of each field are unique and are among `knownIds`. */
export function checkIdFields(
  idsByField: Record<string, readonly string[]>,
  knownIds: ReadonlySet<string>,
  location: FileLocation,
): Result<void, ImportError> {
  for (const [field, ids] of Object.entries(idsByField)) {
    const unknownId = ids.find((id) => !knownIds.has(id));
    if (unknownId !== undefined) {
      return err({
        code: "unknownReference",
        location: extendLocation(location, field),
        value: formatValue(unknownId),
      });
    }
    const uniqueness = checkUnique(ids, () => extendLocation(location, field));
    if (uniqueness.isErr()) return uniqueness;
  }
  return ok();
}
