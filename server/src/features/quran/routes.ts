import { createRoute } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import { COMMON_ERROR_CODES, describeErrors, describeJson } from '../../http/openApi';
import { createRouter } from '../../http/router';
import { requireUser } from '../../middleware/authorization';
import { surahParamsSchema, surahQuerySchema, surahSchema } from './schemas';
import { readSurah } from './service';

export const quranRouter = createRouter();

quranRouter.use('/surahs/*', compress());

quranRouter.openapi(
  createRoute({
    operationId: 'getSurah',
    method: 'get',
    path: '/surahs/{surahId}',
    middleware: requireUser,
    request: { params: surahParamsSchema, query: surahQuerySchema },
    responses: {
      200: describeJson(surahSchema, 'The Uthmani text of the surah, with one translation'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  async c =>
    c.json(await readSurah(c.req.valid('param').surahId, c.req.valid('query').language), 200),
);
