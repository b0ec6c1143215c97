import { createRouter } from '../../http/router';

export const quranRouter = createRouter();
