import { format } from 'node:util';

// Fails a test that prints a warning or an error, such as React's for an update outside act().
// A test that expects one replaces the method with jest.spyOn.
const messages: string[] = [];

for (const methodName of ['warn', 'error'] as const) {
  console[methodName] = (...values: unknown[]) => void messages.push(format(...values));
}

afterEach(() => expect(messages.splice(0)).toEqual([]));
