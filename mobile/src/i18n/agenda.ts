import { MAX_MATERIAL_BYTES, MAX_MATERIALS_PER_SESSION } from '@faseela/domain';
import { formatCount } from './plural';

const MAX_MATERIAL_SIZE = `${MAX_MATERIAL_BYTES / 1024 ** 2} MB`;

export const agendaCopy = {
  title: 'Sessions',
  detailTitle: 'Session',
  filterLabel: 'Sessions to show',
  filters: { upcoming: 'Upcoming', finished: 'Finished' },
  empty: {
    upcoming: {
      title: 'Nothing booked yet',
      message: 'Students book from the times that you offer, and their sessions appear here.',
    },
    finished: {
      title: 'No finished sessions',
      message: 'A session stays here for a week after it ends, so you can still add materials.',
    },
  },
  editAvailability: 'Set your availability',
  noLink: 'No link',
  viewStudent: 'See her check-in and reviews',
  missingSession: {
    title: 'This session isn’t here',
    message: 'It was cancelled, or it finished more than a week ago.',
  },
  joinLink: {
    title: 'Join link',
    defaultTitle: 'Your usual link',
    usesDefault: 'Uses your usual link',
    sessionTitle: 'Link for this session',
    add: 'Add a join link',
    missing: 'Students need it to join you.',
    missingForSession: 'Add a link so that you can both join.',
    placeholder: 'Paste a link or a whole invitation',
    defaultHint: 'Your students use it for every session that has no link of its own.',
    sessionHint: 'Only this student sees it. Leave it empty to use your usual link.',
    invalid: 'We couldn’t find a secure link there. Paste one that starts with https://',
    saved: 'Link saved',
    removed: 'Link removed',
  },
  materials: {
    title: 'Materials',
    add: 'Add a material',
    hint: `A PDF, picture, audio file, Office document or text file, up to ${MAX_MATERIAL_SIZE}.`,
    limitReached: `A session can have ${MAX_MATERIALS_PER_SESSION} materials. Remove one to add another.`,
    tooLarge: `That file is over ${MAX_MATERIAL_SIZE}. Choose a smaller one.`,
    emptyFile: 'That file is empty or couldn’t be read. Choose another one.',
    stopUpload: 'Stop',
    failed: 'Your material wasn’t added. Open the session and try again.',
    added: 'Material added',
    removeTitle: 'Remove this material?',
    remove: 'Remove',
    formatUploading: (fileName: string): string => `Sending ${fileName}`,
    formatRemove: (fileName: string): string => `Remove ${fileName}`,
    formatRemoveMessage: (fileName: string): string => `She will no longer see ${fileName}`,
  },
  cancellation: {
    action: 'Cancel session',
    title: 'Cancel this session?',
    confirm: 'Yes, cancel it',
    keep: 'Keep session',
    done: 'Session cancelled',
    formatMessage: (studentName: string): string =>
      `${studentName} will be told and can book again. The time stays on offer unless you remove it in Availability.`,
  },
  formatSubtitle: (todayCount: number, upcomingCount: number): string =>
    `${upcomingCount} coming up · ${todayCount || 'none'} today`,
  formatMaterialCount: (count: number): string => formatCount(count, 'file'),
  formatStudentTime: (time: string): string => `${time} for her`,
};
