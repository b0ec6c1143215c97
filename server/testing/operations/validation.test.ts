import { afterAll, describe, expect, it } from 'vitest';
import { listInputFields, replaceField, type InputField } from './inputFields';
import { OPERATION_IDS } from './openApiOperations';
import { buildOperationRequest, createValidInput } from './operationRequest';
import { startOperationServer, type OperationResponse } from './operationServer';

const MEGABYTE = 1024 * 1024;

const UNUSUAL_TEXTS = ['', '\0', '__proto__', '\u202e١٢٣😀', `%"'; --`];
const UNUSUAL_DATES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '0000-01-01'];

const server = await startOperationServer();
afterAll(server.stopServer);
const { fixture } = server;

interface FieldCase extends InputField {
  operationId: string;
  fieldName: string;
}

const fieldCases: FieldCase[] = OPERATION_IDS.flatMap(operationId =>
  listInputFields(operationId, createValidInput(fixture, operationId)).map(field => ({
    ...field,
    operationId,
    fieldName: field.path.join('.'),
  })),
);

// A malformed action is rejected inside a 200 response, so that it does not block its batch.
const strictFieldCases = fieldCases.filter(({ fieldName }) => !fieldName.startsWith('actions.'));

const jsonOperationIds = OPERATION_IDS.filter(id => createValidInput(fixture, id).json);
const formOperationIds = OPERATION_IDS.filter(id => createValidInput(fixture, id).form);

function sendFieldValue(fieldCase: FieldCase, value: unknown): Promise<OperationResponse> {
  const { operationId } = fieldCase;
  const input = replaceField(createValidInput(fixture, operationId), fieldCase, value);
  return server.sendRequest(buildOperationRequest(fixture, operationId, input));
}

function sendBody(
  operationId: string,
  contentType: string,
  body: string,
): Promise<OperationResponse> {
  const { path, init } = buildOperationRequest(fixture, operationId);
  const headers = { ...init.headers, 'Content-Type': contentType };
  return server.sendRequest({ path, init: { ...init, headers, body } });
}

function createMistypedValue({ location, validValue }: InputField): unknown {
  if (location !== 'json') {
    // These fields are all text, and none of them accepts only a control character.
    return '\u0001';
  }
  return typeof validValue === 'boolean' ? 'true' : true;
}

function createOversizedValue({ location, validValue }: InputField): unknown {
  if (validValue instanceof File) {
    return new File([validValue, new Uint8Array(25 * MEGABYTE)], validValue.name);
  }
  if (Array.isArray(validValue)) {
    return Array<unknown>(501).fill(validValue[0]);
  }
  if (typeof validValue === 'number') {
    return 1e30;
  }
  // Node answers 431 to a URL over 16 KB before the request reaches the app.
  return '9'.repeat(location === 'params' || location === 'query' ? 8000 : 100_000);
}

/** A field may accept some of these. `undefined` omits the field. */
function listUnusualValues({ location, validValue }: InputField): unknown[] {
  if (location === 'params') {
    return [0, ...UNUSUAL_TEXTS];
  }
  if (location === 'json' && typeof validValue !== 'string') {
    return [undefined, null, [], {}, -1, 0.5, Number.MAX_SAFE_INTEGER];
  }
  return [undefined, null, Number.MAX_SAFE_INTEGER, ...UNUSUAL_TEXTS, ...UNUSUAL_DATES];
}

function expectError(response: OperationResponse, statuses: number[], fieldName: string): void {
  expect(response.status, response.body.slice(0, 200)).toBeOneOf(statuses);
  expect((JSON.parse(response.body) as { message: string }).message).toContain(`${fieldName}: `);
}

describe('a field', () => {
  it.each(strictFieldCases)('$operationId names a mistyped $fieldName', async fieldCase => {
    const response = await sendFieldValue(fieldCase, createMistypedValue(fieldCase));

    expectError(response, [400], fieldCase.fieldName);
  });

  it.each(strictFieldCases)('$operationId names an oversized $fieldName', async fieldCase => {
    const response = await sendFieldValue(fieldCase, createOversizedValue(fieldCase));

    expectError(response, [400, 413], fieldCase.fieldName);
  });

  it.each(fieldCases)('$operationId answers no unusual $fieldName with a 5xx', async fieldCase => {
    for (const value of listUnusualValues(fieldCase)) {
      const response = await sendFieldValue(fieldCase, value);

      expect(response.status, `value ${JSON.stringify(value)}`).toBeLessThan(500);
    }
  });
});

describe.each(jsonOperationIds)('the JSON body of %s', operationId => {
  it.each(['', '{"', 'null', '[]'])('gets 400 when it is %j', async body => {
    expectError(await sendBody(operationId, 'application/json', body), [400], 'body');
  });

  it('gets 413 over 1 MB', async () => {
    const body = JSON.stringify({ padding: 'a'.repeat(MEGABYTE) });

    expectError(await sendBody(operationId, 'application/json', body), [413], 'body');
  });

  it.each(['text/plain', 'multipart/form-data; boundary=a'])(
    'gets 415 as %s',
    async contentType => {
      expectError(await sendBody(operationId, contentType, '{}'), [415], 'Content-Type');
    },
  );
});

describe.each(formOperationIds)('the form of %s', operationId => {
  it.each(['multipart/form-data', 'multipart/form-data; boundary=a'])(
    'gets 400 when it is incomplete %s',
    async contentType => {
      expectError(await sendBody(operationId, contentType, '--a\r\nContent'), [400], 'body');
    },
  );

  it('gets 415 as JSON', async () => {
    expectError(await sendBody(operationId, 'application/json', '{}'), [415], 'Content-Type');
  });
});
