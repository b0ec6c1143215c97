import { createRouter } from '../../http/router';

export const safeguardingRouter = createRouter();
