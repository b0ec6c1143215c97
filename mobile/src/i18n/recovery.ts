export const recoveryCopy = {
  failures: {
    launch: {
      title: 'Faseela couldn’t open',
      message:
        'Please try again. If it keeps happening, free up some space and restart your phone.',
    },
    render: {
      title: 'Something went wrong',
      message: 'It wasn’t anything you did, and what you’ve saved is still here.',
    },
  },
  signOutHint: 'Still stuck? Signing out and back in often helps.',
};
