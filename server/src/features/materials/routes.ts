import { createRouter } from '../../http/router';

export const materialsRouter = createRouter();
