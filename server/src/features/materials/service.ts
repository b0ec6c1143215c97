import { randomUUID } from 'node:crypto';
import { MAX_MATERIALS_PER_SESSION } from '@faseela/domain';
import { eq, inArray, isNotNull } from 'drizzle-orm';
import { materials, sessions } from '../../db/schema';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { parseInput } from '../../http/router';
import type { Upload } from '../../http/upload';
import { getSessionQueries } from '../sessions/queries';
import { emitSessionChanged, getSession, type SessionRow } from '../sessions/service';
import { detectMaterialType } from './contentType';
import { materialFieldsSchema, type Material } from './schemas';

/** Returns the session if it can take another material. A session that has ended still can. */
export function getUploadSession(
  dependencies: Dependencies,
  trainerId: string,
  sessionId: string,
): SessionRow {
  const session = getSession(dependencies, trainerId, sessionId);
  if (session.cancelledAt) {
    throw new ApiError('session_not_scheduled', `sessionId ${sessionId} is cancelled`);
  }
  const { listSessionMaterials } = getSessionQueries(dependencies.database);
  if (listSessionMaterials.all({ sessionId }).length >= MAX_MATERIALS_PER_SESSION) {
    throw new ApiError(
      'material_limit_reached',
      `sessionId ${sessionId} has ${MAX_MATERIALS_PER_SESSION} materials`,
    );
  }
  return session;
}

export async function addMaterial(
  dependencies: Dependencies,
  trainerId: string,
  sessionId: string,
  { storageKey, sizeBytes, filePath, fields }: Upload,
): Promise<Material> {
  const { fileName } = parseInput(materialFieldsSchema, fields);
  if (sizeBytes === 0) {
    throw new ApiError('validation_failed', 'file: is empty');
  }
  const contentType = await detectMaterialType(filePath, fileName);
  if (!contentType) {
    throw new ApiError(
      'unsupported_media_type',
      'file: must be a PDF, image, audio file, Office document or plain text',
    );
  }

  // The session may have changed while the file was streaming, so it is checked again here.
  const session = getUploadSession(dependencies, trainerId, sessionId);
  const material = { id: randomUUID(), fileName, contentType, sizeBytes };
  dependencies.database
    .insert(materials)
    .values({ ...material, sessionId, storageKey, createdAt: dependencies.clock.now() })
    .run();
  emitSessionChanged(dependencies, session);
  return material;
}

/** `userId` must be the student of the material's session, or the assigned trainer. */
export function getMaterial(
  { database }: Dependencies,
  userId: string,
  materialId: string,
): typeof materials.$inferSelect {
  const material = getSessionQueries(database).findMaterial.get({ userId, materialId });
  if (!material) {
    throw new ApiError('not_found', `materialId ${materialId} does not exist`);
  }
  return material;
}

export async function deleteMaterial(
  dependencies: Dependencies,
  trainerId: string,
  materialId: string,
): Promise<void> {
  const { sessionId, storageKey } = getMaterial(dependencies, trainerId, materialId);
  dependencies.database.delete(materials).where(eq(materials.id, materialId)).run();
  emitSessionChanged(dependencies, getSession(dependencies, trainerId, sessionId));
  await dependencies.mediaStorage.deleteFiles([storageKey]);
}

/** Deletes the materials of cancelled sessions, which no route serves, and returns their count. */
export async function deleteCancelledMaterials({
  database,
  mediaStorage,
}: Dependencies): Promise<number> {
  const cancelledSessionIds = database
    .select({ id: sessions.id })
    .from(sessions)
    .where(isNotNull(sessions.cancelledAt));
  const rows = database
    .delete(materials)
    .where(inArray(materials.sessionId, cancelledSessionIds))
    .returning({ storageKey: materials.storageKey })
    .all();
  await mediaStorage.deleteFiles(rows.map(row => row.storageKey));
  return rows.length;
}
