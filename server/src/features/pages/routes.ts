import { z } from '@hono/zod-openapi';
import type { Context, Handler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { ApiError } from '../../http/apiError';
import { getClientAddress } from '../../http/clientAddress';
import { createRouter, parseInput, type AppEnv } from '../../http/router';
import { emailSchema } from '../../http/schemas';
import { handleError } from '../../middleware/errorHandler';
import { deleteAccountByCode } from '../accountDeletion/service';
import { signInCodeSchema } from '../auth/schemas';
import { sendSignInCode } from '../auth/service';
import {
  renderCodeForm,
  renderDeletedPage,
  renderEmailForm,
  renderNoAccountPage,
  type FormState,
} from './deletionPages';
import { PAGE_PATHS, type Html } from './layout';
import { renderPrivacyPage } from './privacyPage';

const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded';

const setPageHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: ["'unsafe-inline'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
  // The TLS proxy decides this for the whole host.
  strictTransportSecurity: false,
});

/** Refuses other content types unread: a multipart body is exempt from the body size limit. */
async function readFormFields(c: Context<AppEnv>): Promise<Record<string, string>> {
  if (!c.req.header('Content-Type')?.startsWith(FORM_CONTENT_TYPE)) {
    throw new ApiError('unsupported_media_type', `Content-Type: must be ${FORM_CONTENT_TYPE}`);
  }
  return Object.fromEntries(new URLSearchParams(await c.req.text()));
}

/** Responds with the page from `submitForm`, or after a failure with the form and its error. */
function createFormHandler<Values>(
  schema: z.ZodType<Values>,
  renderForm: (state: FormState) => Html,
  submitForm: (c: Context<AppEnv>, values: Values) => Promise<Html>,
): Handler<AppEnv> {
  return async c => {
    const fields = await readFormFields(c);
    try {
      return c.html(await submitForm(c, parseInput(schema, fields)));
    } catch (error) {
      const { status } = await handleError(error as Error, c);
      const errorCode = error instanceof ApiError ? error.code : 'internal_error';
      return c.html(
        renderForm({ email: fields.email ?? '', errorCode }),
        status as ContentfulStatusCode,
      );
    }
  };
}

/** Web pages for people without the app. They are not part of the OpenAPI document. */
export const pagesRouter = createRouter();

pagesRouter.get(PAGE_PATHS.privacy, setPageHeaders, (c: Context<AppEnv>) =>
  c.html(renderPrivacyPage(c.var.dependencies.settings.safeguardingEmail)),
);

pagesRouter.get(PAGE_PATHS.deletion, setPageHeaders, c => c.html(renderEmailForm({ email: '' })));

pagesRouter.post(
  PAGE_PATHS.deletion,
  setPageHeaders,
  createFormHandler(z.object({ email: emailSchema }), renderEmailForm, async (c, { email }) => {
    await sendSignInCode(c.var.dependencies, 'account_deletion', email, getClientAddress(c));
    return renderCodeForm({ email });
  }),
);

pagesRouter.get(PAGE_PATHS.deletionConfirmation, c => c.redirect(PAGE_PATHS.deletion));

pagesRouter.post(
  PAGE_PATHS.deletionConfirmation,
  setPageHeaders,
  createFormHandler(
    z.object({ email: emailSchema, code: signInCodeSchema }),
    renderCodeForm,
    async (c, { email, code }) => {
      const wasDeleted = await deleteAccountByCode(c.var.dependencies, email, code);
      return wasDeleted ? renderDeletedPage(email) : renderNoAccountPage(email);
    },
  ),
);
