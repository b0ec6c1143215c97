export const DEMO_ACCOUNTS = {
  newStudent: {
    email: 'yusra@example.com',
    displayName: 'Yusra',
    description: 'New student, before the check-in',
  },
  student: { email: 'amina@example.com', displayName: 'Amina', description: 'Student in week 3' },
  advancedStudent: {
    email: 'safiya@example.com',
    displayName: 'Safiya',
    description: 'Student in week 15',
  },
  parent: {
    email: 'layla@example.com',
    displayName: 'Layla',
    description: 'Parent of Amina and Safiya',
  },
  trainer: { email: 'maryam@example.com', displayName: 'Ustadha Maryam', description: 'Trainer' },
  admin: {
    email: 'sumayya@example.com',
    displayName: 'Ustadha Sumayya',
    description: 'Trainer and admin',
  },
} as const;
