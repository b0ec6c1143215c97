import { createRouter } from '../../http/router';

export const studentsRouter = createRouter();
