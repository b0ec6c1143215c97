import { getOpenApiOperation } from './openApiOperations';
import type { OperationInput } from './requestTable';

export interface InputField {
  location: 'params' | 'query' | 'json' | 'form';
  /** The keys and array indexes that lead to the field. */
  path: string[];
  /** Undefined for a parameter. */
  validValue?: unknown;
}

function listNestedFields(
  location: InputField['location'],
  value: unknown,
  parentPath: string[] = [],
): InputField[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  const entries = Object.entries(Array.isArray(value) ? value.slice(0, 1) : value);
  return entries.flatMap(([key, validValue]: [string, unknown]) => {
    const path = [...parentPath, key];
    return [{ location, path, validValue }, ...listNestedFields(location, validValue, path)];
  });
}

/** Returns every declared parameter, and every field of the body down to an array's first item. */
export function listInputFields(operationId: string, input: OperationInput): InputField[] {
  const { parameters = [] } = getOpenApiOperation(operationId);
  return [
    ...parameters.map((parameter): InputField => ({
      location: parameter.in === 'path' ? 'params' : 'query',
      path: [parameter.name],
    })),
    ...listNestedFields('json', input.json),
    ...listNestedFields('form', input.form),
  ];
}

function replaceNestedValue(container: unknown, [key, ...keys]: string[], value: unknown): unknown {
  if (key === undefined) {
    return value;
  }
  const children = (container ?? {}) as Record<string, unknown>;
  const child = replaceNestedValue(children[key], keys, value);
  return Array.isArray(container)
    ? container.with(Number(key), child)
    : { ...children, [key]: child };
}

export function replaceField(
  input: OperationInput,
  field: InputField,
  value: unknown,
): OperationInput {
  return replaceNestedValue(input, [field.location, ...field.path], value) as OperationInput;
}
