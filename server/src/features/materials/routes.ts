import { MAX_MATERIAL_BYTES } from '@faseela/domain';
import { createRoute } from '@hono/zod-openapi';
import contentDisposition from 'content-disposition';
import { sendStoredFile } from '../../http/download';
import { COMMON_ERROR_CODES, describeErrors, describeJson } from '../../http/openApi';
import { createRouter, parseInput } from '../../http/router';
import { receiveUpload } from '../../http/upload';
import { requireTrainer, requireUser } from '../../middleware/authorization';
import { sessionParamsSchema } from '../sessions/schemas';
import { materialFormSchema, materialParamsSchema, materialSchema } from './schemas';
import { addMaterial, deleteMaterial, getMaterial, getUploadSession } from './service';

export const materialsRouter = createRouter();

// The form validator of openapi() would buffer the file, so the path is registered separately.
materialsRouter.openAPIRegistry.registerPath({
  operationId: 'uploadMaterial',
  method: 'post',
  path: '/sessions/{sessionId}/materials',
  request: {
    params: sessionParamsSchema,
    body: { required: true, content: { 'multipart/form-data': { schema: materialFormSchema } } },
  },
  responses: {
    201: describeJson(materialSchema, 'The stored material'),
    ...describeErrors(
      ...COMMON_ERROR_CODES,
      'not_found',
      'session_not_scheduled',
      'material_limit_reached',
      'payload_too_large',
      'unsupported_media_type',
      'storage_full',
    ),
  },
});

materialsRouter.post('/sessions/:sessionId/materials', requireTrainer, async c => {
  const { dependencies, user } = c.var;
  const { sessionId } = parseInput(sessionParamsSchema, c.req.param());
  const session = getUploadSession(dependencies, user.id, sessionId);
  const material = await receiveUpload(c, MAX_MATERIAL_BYTES, upload =>
    addMaterial(dependencies, user.id, session.id, upload),
  );
  return c.json(material, 201);
});

materialsRouter.openapi(
  createRoute({
    operationId: 'downloadMaterial',
    method: 'get',
    path: '/materials/{materialId}',
    middleware: requireUser,
    request: { params: materialParamsSchema },
    responses: {
      200: { description: 'The file, as an attachment' },
      206: { description: 'The requested range of the file' },
      ...describeErrors(...COMMON_ERROR_CODES, 'not_found'),
    },
  }),
  async c => {
    const { materialId } = c.req.valid('param');
    const material = getMaterial(c.var.dependencies, c.var.user.id, materialId);
    const response = await sendStoredFile(c, material);
    // The default fallback keeps Latin-1 characters, which clients decode inconsistently.
    const fallback = material.fileName.replace(/\P{ASCII}/gu, '_');
    response.headers.set(
      'Content-Disposition',
      contentDisposition(material.fileName, { fallback }),
    );
    return response;
  },
);

materialsRouter.openapi(
  createRoute({
    operationId: 'deleteMaterial',
    method: 'delete',
    path: '/materials/{materialId}',
    middleware: requireTrainer,
    request: { params: materialParamsSchema },
    responses: {
      204: { description: 'The material and its file are deleted' },
      ...describeErrors(...COMMON_ERROR_CODES, 'not_found'),
    },
  }),
  async c => {
    await deleteMaterial(c.var.dependencies, c.var.user.id, c.req.valid('param').materialId);
    return c.body(null, 204);
  },
);
