/** `backup` deletes the backups that are older than this. The privacy notice states the figure. */
export const BACKUP_RETENTION_DAYS = 30;
