import { readFileSync } from 'node:fs';
import { join } from 'node:path';

interface OperationObject {
  operationId: string;
  parameters?: { name: string; in: 'path' | 'query' }[];
}

interface OpenApiOperation extends OperationObject {
  method: string;
  pathTemplate: string;
}

const document = JSON.parse(
  readFileSync(join(import.meta.dirname, '../../openapi.json'), 'utf8'),
) as { paths: Record<string, Record<string, OperationObject>> };

const OPERATIONS: OpenApiOperation[] = Object.entries(document.paths).flatMap(
  ([pathTemplate, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      pathTemplate,
    })),
);

export const OPERATION_IDS = OPERATIONS.map(operation => operation.operationId);

export function getOpenApiOperation(operationId: string): OpenApiOperation {
  const operation = OPERATIONS.find(candidate => candidate.operationId === operationId);
  if (!operation) {
    throw new Error(`operationId ${operationId} is not in openapi.json`);
  }
  return operation;
}
