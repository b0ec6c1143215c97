import { createRouter } from '../../http/router';

export const programmeRouter = createRouter();
