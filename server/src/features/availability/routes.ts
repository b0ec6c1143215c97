import { createRouter } from '../../http/router';

export const availabilityRouter = createRouter();
