import { MAX_RECORDING_BYTES } from '@faseela/domain';
import { createRoute } from '@hono/zod-openapi';
import { sendStoredFile } from '../../http/download';
import { COMMON_ERROR_CODES, describeErrors, describeJson } from '../../http/openApi';
import { createRouter } from '../../http/router';
import { fileSchema, studentIdParamsSchema } from '../../http/schemas';
import { receiveUpload } from '../../http/upload';
import { requireStudent, requireTrainer, requireUser } from '../../middleware/authorization';
import { registerRecording } from './registration';
import {
  recordingFieldsSchema,
  recordingPageQuerySchema,
  recordingPageSchema,
  recordingParamsSchema,
  recordingSchema,
} from './schemas';
import { deleteRecording, getOwnRecording, listRecordings } from './service';
import { getSharedRecording, listSharedRecordings, setRecordingShared } from './sharing';

const LOOKUP_ERRORS = describeErrors(...COMMON_ERROR_CODES, 'not_found');
const AUDIO_CONTENT = { 'audio/*': { schema: fileSchema } };
const AUDIO_RESPONSES = {
  200: { description: 'The audio file', content: AUDIO_CONTENT },
  206: { description: 'The bytes that the Range header selects', content: AUDIO_CONTENT },
  416: { description: 'The Range header selects no bytes' },
  ...LOOKUP_ERRORS,
};

export const recordingsRouter = createRouter();

// The form validator of a declared route would hold the whole file in memory.
recordingsRouter.openAPIRegistry.registerPath({
  operationId: 'uploadRecording',
  method: 'post',
  path: '/recordings',
  request: {
    body: {
      required: true,
      content: {
        'multipart/form-data': { schema: recordingFieldsSchema.extend({ file: fileSchema }) },
      },
    },
  },
  responses: {
    201: describeJson(recordingSchema, 'The stored recording, also for a repeated id'),
    ...describeErrors(
      ...COMMON_ERROR_CODES,
      'recording_deleted',
      'payload_too_large',
      'recording_quota_exceeded',
      'unsupported_media_type',
      'storage_full',
    ),
  },
});
recordingsRouter.post('/recordings', requireStudent, async c => {
  const recording = await receiveUpload(c, MAX_RECORDING_BYTES, upload =>
    registerRecording(c.var.dependencies, c.var.user.id, upload),
  );
  return c.json(recording, 201);
});

recordingsRouter.openapi(
  createRoute({
    operationId: 'listRecordings',
    method: 'get',
    path: '/recordings',
    middleware: requireStudent,
    request: { query: recordingPageQuerySchema },
    responses: {
      200: describeJson(recordingPageSchema, 'A page of recordings, newest first'),
      ...describeErrors(...COMMON_ERROR_CODES),
    },
  }),
  c => {
    const filter = { studentId: c.var.user.id, isSharedOnly: false };
    return c.json(listRecordings(c.var.dependencies.database, filter, c.req.valid('query')), 200);
  },
);

recordingsRouter.openapi(
  createRoute({
    operationId: 'streamRecording',
    method: 'get',
    path: '/recordings/{recordingId}',
    middleware: requireUser,
    request: { params: recordingParamsSchema },
    responses: AUDIO_RESPONSES,
  }),
  c => {
    const { database } = c.var.dependencies;
    const { recordingId } = c.req.valid('param');
    return sendStoredFile(c, getOwnRecording(database, c.var.user.id, recordingId));
  },
);

recordingsRouter.openapi(
  createRoute({
    operationId: 'deleteRecording',
    method: 'delete',
    path: '/recordings/{recordingId}',
    description: 'After a 204 or a 404, the caller can no longer upload this recordingId.',
    middleware: requireStudent,
    request: { params: recordingParamsSchema },
    responses: { 204: { description: 'The file and its record are deleted' }, ...LOOKUP_ERRORS },
  }),
  async c => {
    await deleteRecording(c.var.dependencies, c.var.user.id, c.req.valid('param').recordingId);
    return c.body(null, 204);
  },
);

for (const { operationId, method, isShared } of [
  { operationId: 'shareRecording', method: 'put', isShared: true },
  { operationId: 'unshareRecording', method: 'delete', isShared: false },
] as const) {
  recordingsRouter.openapi(
    createRoute({
      operationId,
      method,
      path: '/recordings/{recordingId}/share',
      middleware: requireStudent,
      request: { params: recordingParamsSchema },
      responses: { 200: describeJson(recordingSchema, 'The updated recording'), ...LOOKUP_ERRORS },
    }),
    c => {
      const change = { ...c.req.valid('param'), isShared };
      return c.json(setRecordingShared(c.var.dependencies, c.var.user.id, change), 200);
    },
  );
}

recordingsRouter.openapi(
  createRoute({
    operationId: 'listSharedRecordings',
    method: 'get',
    path: '/students/{studentId}/recordings',
    middleware: requireTrainer,
    request: { params: studentIdParamsSchema, query: recordingPageQuerySchema },
    responses: {
      200: describeJson(recordingPageSchema, 'A page of shared recordings, newest first'),
      ...LOOKUP_ERRORS,
    },
  }),
  c => {
    const { database } = c.var.dependencies;
    const { studentId } = c.req.valid('param');
    const page = listSharedRecordings(database, c.var.user.id, studentId, c.req.valid('query'));
    return c.json(page, 200);
  },
);

recordingsRouter.openapi(
  createRoute({
    operationId: 'streamSharedRecording',
    method: 'get',
    path: '/students/{studentId}/recordings/{recordingId}',
    middleware: requireTrainer,
    request: { params: recordingParamsSchema.extend(studentIdParamsSchema.shape) },
    responses: AUDIO_RESPONSES,
  }),
  c => {
    const { database } = c.var.dependencies;
    return sendStoredFile(c, getSharedRecording(database, c.var.user.id, c.req.valid('param')));
  },
);
