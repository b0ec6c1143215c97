import { createRouter } from '../../http/router';

export const parentsRouter = createRouter();
