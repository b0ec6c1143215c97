export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * True when `value` has the JSON type of `template`, field by field. A null `template` accepts
 * any value, and an array accepts any items except null.
 */
export function matchesShape(value: unknown, template: unknown): boolean {
  if (Array.isArray(template)) {
    return Array.isArray(value) && !value.includes(null);
  }
  if (isRecord(template)) {
    return (
      isRecord(value) && Object.keys(template).every(key => matchesShape(value[key], template[key]))
    );
  }
  return template === null || typeof value === typeof template;
}
