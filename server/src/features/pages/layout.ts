import { html, raw } from 'hono/html';
import { PAGE_STYLES } from './styles';

export type Html = ReturnType<typeof html>;

export const PAGE_PATHS = {
  privacy: '/privacy',
  deletion: '/delete-account',
  deletionConfirmation: '/delete-account/confirm',
};

const LOGO_SVG = `<svg aria-hidden="true" width="44" height="44" viewBox="0 0 200 200">
<path d="M100 7l27 27h39v39l27 27l-27 27v39h-39l-27 27l-27-27H34v-39L7 100l27-27V34h39Z" fill="#2A7D4F" stroke="#E9C468" stroke-width="7"/>
<path d="M100 137Q89 87 55 104q12 18 45 33q33-15 45-33q-34-17-45 33Z" fill="#CDEBD3"/>
<path d="M100 137Q81 87 105 64q22 30-5 73Z" fill="#FFFFFF"/>
<path d="M70 147q30-17 60 0Z" fill="#E9C468"/>
</svg>`;

const DUNES_SVG = `<svg aria-hidden="true" viewBox="0 0 350 44" preserveAspectRatio="none">
<path d="M0 28Q110 6 220 14T350 10V44H0Z" fill="var(--dune)"/>
<path d="M0 30Q90 22 190 32T350 30V44H0Z" fill="var(--background)"/>
</svg>`;

export function renderPage(title: string, introduction: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Faseela</title>
        ${raw(`<style>${PAGE_STYLES}</style>`)}
      </head>
      <body>
        <header>
          <div>
            <p class="brand">${raw(LOGO_SVG)} Faseela</p>
            <h1>${title}</h1>
            <p>${introduction}</p>
          </div>
          ${raw(DUNES_SVG)}
        </header>
        <main>${content}</main>
        <footer>
          <a href="${PAGE_PATHS.privacy}">Privacy notice</a>
          <a href="${PAGE_PATHS.deletion}">Delete an account</a>
        </footer>
      </body>
    </html>`;
}

export function renderDefinitionSection(
  title: string,
  descriptionByTerm: Record<string, string>,
): Html {
  const entries = Object.entries(descriptionByTerm).map(
    ([term, description]) =>
      html`<dt>${term}</dt>
        <dd>${description}</dd>`,
  );
  return html`<section>
    <h2>${title}</h2>
    <dl>${entries}</dl>
  </section>`;
}
