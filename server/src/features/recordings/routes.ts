import { createRouter } from '../../http/router';

export const recordingsRouter = createRouter();
