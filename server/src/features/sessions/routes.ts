import { createRouter } from '../../http/router';

export const sessionsRouter = createRouter();
