import { createRouter } from '../../http/router';

export const notificationsRouter = createRouter();
