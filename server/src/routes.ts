import { accountRouter } from './features/account/routes';
import { accountDeletionRouter } from './features/accountDeletion/routes';
import { agendaRouter } from './features/agenda/routes';
import { authRouter } from './features/auth/routes';
import { availabilityRouter } from './features/availability/routes';
import { contentRouter } from './features/content/routes';
import { healthRouter } from './features/health/routes';
import { invitesRouter } from './features/invites/routes';
import { materialsRouter } from './features/materials/routes';
import { notificationsRouter } from './features/notifications/routes';
import { pagesRouter } from './features/pages/routes';
import { parentsRouter } from './features/parents/routes';
import { pathRouter } from './features/path/routes';
import { peopleRouter } from './features/people/routes';
import { programmeRouter } from './features/programme/routes';
import { quranRouter } from './features/quran/routes';
import { recordingsRouter } from './features/recordings/routes';
import { safeguardingRouter } from './features/safeguarding/routes';
import { sessionsRouter } from './features/sessions/routes';
import { studentsRouter } from './features/students/routes';
import { syncRouter } from './features/sync/routes';
import { createRouter, type Router } from './http/router';

const FEATURE_ROUTERS = [
  accountRouter,
  accountDeletionRouter,
  agendaRouter,
  authRouter,
  availabilityRouter,
  contentRouter,
  healthRouter,
  invitesRouter,
  materialsRouter,
  notificationsRouter,
  pagesRouter,
  parentsRouter,
  pathRouter,
  peopleRouter,
  programmeRouter,
  quranRouter,
  recordingsRouter,
  safeguardingRouter,
  sessionsRouter,
  studentsRouter,
  syncRouter,
];

export function createApiRouter(): Router {
  const router = createRouter();
  for (const featureRouter of FEATURE_ROUTERS) {
    router.route('/', featureRouter);
  }
  return router;
}
