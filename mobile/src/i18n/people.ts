import { formatCount } from './plural';

export const peopleCopy = {
  waitingList: 'Waiting for a trainer',
  nobodyWaiting: 'Every student has a trainer.',
  trainers: 'Trainers',
  admin: 'Admin',
  notSignedIn: 'Not signed in yet',
  privacy: 'As an admin you see only a student’s name and week.',
  formatOwnName: (name: string): string => `${name} (you)`,
  formatLoad: (studentCount: number, isAccepting: boolean): string =>
    `${formatCount(studentCount, 'student')} · ${isAccepting ? 'accepting' : 'not\u00A0accepting'}`,
};

export const trainerApprovalCopy = {
  title: 'Approve a trainer',
  prompt: 'Who is joining you?',
  hint: 'We’ll e-mail her how to sign in. She will read her students’ answers, so check the address carefully.',
  emailLabel: 'Her e-mail',
  emailPlaceholder: 'name@example.com',
  emailInvalid: 'That doesn’t look like an e-mail address.',
  submit: 'Approve',
  approved: 'Approved. She can sign in now.',
};

export const trainerDetailCopy = {
  title: 'Trainer',
  students: 'Guiding',
  noStudents: 'Assign one from the waiting list, or move one from another trainer.',
  noStudentsBeforeSignIn: 'She can be given students once she has signed in.',
  access: 'Access',
  adminRole: 'Programme admin',
  adminRoleHint: 'Publishes weeks and manages people',
  removeAccess: 'Remove access',
  accessRemoved: 'Access removed',
  missingTrainer: {
    title: 'She is no longer a trainer',
    message: 'Her access was removed, or she deleted her account.',
  },
  grantDialog: {
    title: 'Make her an admin?',
    message:
      'She will be able to edit and publish weeks, approve and remove trainers, and move students.',
    confirmLabel: 'Make admin',
  },
  revokeDialog: {
    title: 'End this admin role?',
    message:
      'This account stays a trainer and keeps its students. Only an admin can give the role back.',
    confirmLabel: 'End admin role',
  },
  removalDialog: {
    title: 'Remove this trainer?',
    message:
      'She is signed out at once and her future sessions are cancelled. Her students move to other trainers, or to the waiting list.',
    confirmLabel: 'Remove trainer',
  },
  ownRemovalDialog: {
    title: 'Remove your own access?',
    message:
      'You are signed out at once and your future sessions are cancelled. Your students move to other trainers, or to the waiting list.',
    confirmLabel: 'Remove my access',
  },
};

export const assignmentCopy = {
  assign: 'Assign',
  reassign: 'Move',
  chooseTrainer: 'Choose a trainer',
  confirm: 'Confirm trainer',
  reassignWarning:
    'Moving her cancels her future sessions, stops her shared recordings and clears her status. She is told who reads her answers now.',
  noTrainerTitle: 'No other trainer yet',
  noTrainerMessage: 'A trainer you approve appears here once she has signed in.',
  formatAction: (action: string, name: string): string => `${action} ${name}`,
  formatTitle: (studentName: string): string => `A trainer for ${studentName}`,
  formatAssigned: (studentName: string, trainerName: string): string =>
    `${studentName} is now with ${trainerName}`,
};
