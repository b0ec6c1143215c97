import { hasErrorCode } from '../../api/apiError';

/** Returns null for a 404, so that a deleted entity replaces its cached data. */
export async function readNullableResponse<Data>(
  request: Promise<{ data: Data }>,
): Promise<Data | null> {
  try {
    return (await request).data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}
