function isPlainObject(value: unknown): value is Record<string, unknown> {
    return value instanceof Object && value.constructor === Object;
}

/** Three-way merge of form values: fields that `edited` changed from `base` are kept, the rest come from `latest`. */
export function mergeEdits<Value>(base: Value, edited: Value, latest: Value): Value {
    if (JSON.stringify(edited) === JSON.stringify(base)) return latest;
    if (!isPlainObject(base) || !isPlainObject(edited) || !isPlainObject(latest)) return edited;
    const keys = Object.keys({ ...latest, ...edited });
    return Object.fromEntries(keys.map((key) => [key, mergeEdits(base[key], edited[key], latest[key])])) as Value;
}
