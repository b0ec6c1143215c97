import { issueToken } from '../../src/features/auth/tokens';
import type { OperationFixture } from './fixture';
import { getOpenApiOperation } from './openApiOperations';
import { REQUEST_TABLE, type OperationInput } from './requestTable';

/** The arguments of `fetch`, without the server's base URL. */
export interface OperationRequest {
  path: string;
  init: { method: string; headers: Record<string, string>; body?: string | FormData };
}

export function createValidInput(fixture: OperationFixture, operationId: string): OperationInput {
  const entry = REQUEST_TABLE[operationId];
  if (!entry) {
    throw new Error(`operationId ${operationId} has no entry in REQUEST_TABLE`);
  }
  return typeof entry === 'function' ? entry(fixture) : entry;
}

function listDefinedEntries(values: Record<string, unknown> = {}): [string, unknown][] {
  return Object.entries(values).filter(([, value]) => value !== undefined);
}

function buildPath(pathTemplate: string, { params = {}, query }: OperationInput): string {
  const path = pathTemplate.replaceAll(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = new URLSearchParams(
    listDefinedEntries(query).map(([name, value]): [string, string] => [name, String(value)]),
  );
  return search.size > 0 ? `${path}?${search.toString()}` : path;
}

function buildFormData(form: Record<string, unknown>): FormData {
  const formData = new FormData();
  for (const [name, value] of listDefinedEntries(form)) {
    formData.append(name, value instanceof File ? value : String(value));
  }
  return formData;
}

/** Issues a new token for `input.actor`, so a request that revokes it affects no other. */
export function buildOperationRequest(
  fixture: OperationFixture,
  operationId: string,
  input = createValidInput(fixture, operationId),
): OperationRequest {
  const { method, pathTemplate } = getOpenApiOperation(operationId);
  const init: OperationRequest['init'] = { method, headers: {} };
  if (input.actor !== 'anonymous') {
    const token = issueToken(fixture.dependencies, fixture.users[input.actor].id);
    init.headers.Authorization = `Bearer ${token}`;
  }
  if (input.json) {
    init.headers['Content-Type'] = 'application/json';
    init.body = JSON.stringify(input.json);
  }
  if (input.form) {
    init.body = buildFormData(input.form);
  }
  const params = { ...fixture.params, ...input.params };
  return { path: buildPath(pathTemplate, { ...input, params }), init };
}
