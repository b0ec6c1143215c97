import type { UserRow } from '../../src/db/schema';

export const DEMO_ACCOUNTS = {
  newStudent: {
    email: 'yusra@example.com',
    displayName: 'Yusra',
    label: 'New student',
    description: 'New student, before the check-in',
  },
  student: {
    email: 'amina@example.com',
    displayName: 'Amina',
    label: 'Week 3',
    description: 'Student in week 3',
  },
  advancedStudent: {
    email: 'safiya@example.com',
    displayName: 'Safiya',
    label: 'Week 15',
    description: 'Student in week 15',
  },
  parent: {
    email: 'layla@example.com',
    displayName: 'Layla',
    label: 'Parent',
    description: 'Parent of Amina and Safiya',
  },
  trainer: {
    email: 'maryam@example.com',
    displayName: 'Ustadha Maryam',
    label: 'Trainer',
    description: 'Trainer',
  },
  admin: {
    email: 'sumayya@example.com',
    displayName: 'Ustadha Sumayya',
    label: 'Admin',
    description: 'Trainer and admin',
  },
} as const;

export type DemoUsers = Record<Exclude<keyof typeof DEMO_ACCOUNTS, 'newStudent'>, UserRow>;
