import { createRouter } from '../../http/router';

export const peopleRouter = createRouter();
