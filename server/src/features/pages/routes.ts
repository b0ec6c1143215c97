import { createRouter } from '../../http/router';

export const pagesRouter = createRouter();
