import { createRouter } from '../../http/router';

export const invitesRouter = createRouter();
