import { html } from 'hono/html';
import { BACKUP_RETENTION_DAYS } from '../backup/retention';
import { PAGE_PATHS, renderDefinitionSection, renderPage, type Html } from './layout';

const STORED_DATA = {
  Everyone:
    'Your e-mail address, to sign you in. The name you choose, your role, your time zone and your settings, to show you the right things at the right times.',
  Students:
    'Your check-in, weekly reviews, practices, prayer log, intentions, tasbih and sunnah counts, recordings, sessions, and your trainer’s status and note. They let you follow the programme on any phone. They also say something about your faith, so they are used for nothing else.',
  Parents: 'Which students you are linked to, and the reminders you send.',
  Trainers: 'Your available times, sessions, join links, materials and notes.',
};

const READERS = {
  'Only the student':
    'Her prayer log, her intentions, which practices she ticks, her tasbih and sunnah counts, and any recording she has not shared.',
  'Her parents':
    'Only those she invites, and only her name, week, overall progress, streak, status and next session time. They are notified when she finishes a week, and can ask for a reminder of that session. She can unlink a parent at any time.',
  'Her trainer':
    'What a parent sees, and her check-in, reviews, finished days, the day she last practised, time zone, session links and materials. A recording only while she shares it. The trainer is notified of her bookings and reviews. Only the trainer reads the text of her own note.',
  'Programme admins': 'Her name and her week, so that they can give her a trainer.',
};

const DEVICE_DATA = {
  Location:
    'Used on your phone for the qibla and prayer times, if you allow it. It is never sent to us. You can pick a city instead.',
  '“Not praying today”': 'Kept on your phone only. Your trainer and your parents are not told.',
  Notifications:
    'They can show a name, a week or a session time, never anything written or recorded. Those your phone has received stay in its Messages list until you sign out.',
  Microphone: 'Used only while you record a recitation. Only the takes you save are uploaded.',
};

const OTHER_RECIPIENTS = {
  'The people who run the server':
    'Your programme runs its own Faseela server. The people who look after it, and the company that hosts it, can reach what is stored there.',
  'The safeguarding contact':
    'A message sent with “Talk to someone else” is e-mailed to them with the student’s name, e-mail address, time zone and trainer’s name. Faseela keeps no copy.',
  'The programme’s e-mail provider':
    'It carries your codes, trainers’ invitations and safeguarding messages.',
  'Sentry, if the programme uses crash reports':
    'It is told where in the app’s code a fault happened, the app’s version and your account’s random ID. A report never includes your name, e-mail address, location or anything you wrote or recorded.',
};

const RETENTION_PERIODS = {
  'Your account':
    'Until you delete it. Your records and files then leave the server straight away.',
  Backups: `Backups are kept for ${BACKUP_RETENTION_DAYS} days, so what you delete is gone from them after that.`,
};

export function renderPrivacyPage(contactEmail: string): Html {
  return renderPage(
    'Privacy notice',
    'What Faseela keeps, who can see it and how to remove it.',
    html`<section class="summary">
        <h2>In short</h2>
        <ul>
          <li>Parents see progress only, never a student’s answers, prayers or recordings.</li>
          <li>Your location never leaves your phone.</li>
          <li>There are no adverts and no tracking, and nothing is sold.</li>
          <li>You can delete your account whenever you like.</li>
        </ul>
      </section>
      ${renderDefinitionSection('What we keep, and why', STORED_DATA)}
      ${renderDefinitionSection('Who sees what in the app', READERS)}
      ${renderDefinitionSection('On your phone', DEVICE_DATA)}
      ${renderDefinitionSection('Who else handles it', OTHER_RECIPIENTS)}
      ${renderDefinitionSection('How long we keep it', RETENTION_PERIODS)}
      <section>
        <h2>Your choices</h2>
        <p>
          You can change your name or delete your account in the app’s Settings. Without the app,
          you can <a href="${PAGE_PATHS.deletion}">delete it here</a> with a code sent to your
          e-mail.
        </p>
        <p>
          For a copy of your information, a correction, or anything that worries you, write to
          <a href="mailto:${contactEmail}">${contactEmail}</a> at any time. You can also complain to
          the data protection authority where you live.
        </p>
      </section>`,
  );
}
