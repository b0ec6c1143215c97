import { createRouter } from '../../http/router';

export const accountDeletionRouter = createRouter();
