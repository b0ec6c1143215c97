import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_LOCK_MINUTES,
} from '@faseela/domain';
import { html } from 'hono/html';
import type { ErrorCode } from '../../http/apiError';
import { BACKUP_RETENTION_DAYS } from '../backup/retention';
import { PAGE_PATHS, renderDefinitionSection, renderPage, type Html } from './layout';

export interface FormState {
  email: string;
  errorCode?: ErrorCode;
}

const MESSAGE_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  sign_in_code_invalid: 'Wrong or expired code',
  sign_in_locked: `Too many tries. Wait ${SIGN_IN_LOCK_MINUTES} minutes, then ask for a new code.`,
  sign_in_code_rate_limited: 'That’s a lot of codes. Please try again in an hour.',
  mail_unavailable: 'We couldn’t send the e-mail just now. Please try again in a few minutes.',
  last_admin:
    'You are the programme’s only admin. Make another trainer an admin in the app, then ask for a new code.',
};

const EFFECT_BY_ROLE = {
  Students:
    'Your progress, answers, prayer log and recordings are deleted, with your sessions and their materials. Your parents are unlinked.',
  Parents: 'Your links and reminders are deleted. Students keep their own accounts.',
  Trainers:
    'Your times, sessions, materials and notes are deleted. Your students keep their work and move to another trainer.',
};

/** Renders the description of a form's field: its hint, or the error that replaces it. */
function renderFieldMessage(
  errorCode: ErrorCode | undefined,
  { hint, validationMessage }: { hint: string; validationMessage: string },
): Html {
  if (!errorCode) {
    return html`<p id="message" class="hint">${hint}</p>`;
  }
  const message =
    errorCode === 'validation_failed' ? validationMessage : MESSAGE_BY_ERROR_CODE[errorCode];
  return html`<p id="message" role="alert">
    ${message ?? 'Something went wrong on our side. Please try again.'}
  </p>`;
}

export function renderEmailForm({ email, errorCode }: FormState): Html {
  const message = renderFieldMessage(errorCode, {
    hint: 'The one you sign in with. Nothing is deleted until you enter the code.',
    validationMessage: 'Enter an e-mail address, like you@example.com',
  });
  return renderPage(
    'Delete your account',
    'We’ll e-mail you a code to check that it’s you.',
    html`<section>
        <form method="post" action="${PAGE_PATHS.deletion}" novalidate>
          <label for="email">Your e-mail</label>
          <input
            id="email"
            name="email"
            type="email"
            value="${email}"
            autocomplete="email"
            aria-describedby="message"
            required
          />
          ${message}
          <button>Send me a code</button>
        </form>
      </section>
      ${renderDefinitionSection('What is deleted', EFFECT_BY_ROLE)}`,
  );
}

export function renderCodeForm({ email, errorCode }: FormState): Html {
  const emailField = html`<input type="hidden" name="email" value="${email}" />`;
  const message = renderFieldMessage(errorCode, {
    hint: `It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Can’t find it? Look in your spam folder.`,
    validationMessage: `Enter all ${SIGN_IN_CODE_LENGTH} digits.`,
  });
  return renderPage(
    'Enter your code',
    `We sent a code to ${email}`,
    html`<section>
      <form method="post" action="${PAGE_PATHS.deletionConfirmation}">
        ${emailField}
        <label for="code">${SIGN_IN_CODE_LENGTH}-digit code</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          aria-describedby="message"
          required
        />
        ${message}
        <p><strong>Deleting your account can’t be undone.</strong></p>
        <button class="danger">Delete my account</button>
      </form>
      <form method="post" action="${PAGE_PATHS.deletion}">
        ${emailField}
        <button class="secondary">Send a new code</button>
      </form>
    </section>`,
  );
}

export function renderDeletedPage(email: string): Html {
  return renderPage(
    'Your account is deleted',
    'Thank you for the time you spent with Faseela.',
    html`<section class="summary">
      <h2>What happens now</h2>
      <ul>
        <li>The records and files of ${email} have left the server.</li>
        <li>They will be gone from backups after ${BACKUP_RETENTION_DAYS} days.</li>
        <li>
          A phone that is still signed in erases its copy when it next connects. On any other phone,
          remove the app.
        </li>
      </ul>
    </section>`,
  );
}

export function renderNoAccountPage(email: string): Html {
  return renderPage(
    'There’s nothing to delete',
    `No Faseela account uses ${email}`,
    html`<section>
      <p>It may have been deleted already, or you may have signed in with another address.</p>
      <p><a href="${PAGE_PATHS.deletion}">Try another e-mail</a></p>
    </section>`,
  );
}
