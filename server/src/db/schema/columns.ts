import { integer } from 'drizzle-orm/sqlite-core';

export const createTimestampColumn = () => integer({ mode: 'timestamp_ms' });

export const createBooleanColumn = () => integer({ mode: 'boolean' }).notNull();
