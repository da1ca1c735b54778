import { lightColors } from "@/theme/colors";

import { html, type HtmlContent } from "./html";
import { renderStyles } from "./styles";

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const LOGO = html`<svg viewBox="0 0 100 100" fill="none" stroke-width="10" stroke-linecap="round">
  <circle cx="50" cy="50" r="45" stroke="${lightColors.border}" />
  <path d="M50 5 A45 45 0 1 1 5.8 41.6" stroke="${lightColors["primary-fill"]}" />
  <path d="M34 51 L45 62 L66 38" stroke="${lightColors.text}" stroke-linejoin="round" />
</svg>`;

interface PrintDocument {
  organisationName: string;
  title: string;
  subtitle: string;
  /** Identifies a page that is separated from the others. */
  footer: string;
  body: HtmlContent;
}

/** Returns a self-contained HTML document for `PrintService`. */
export function renderDocument({
  organisationName,
  title,
  subtitle,
  footer,
  body,
}: PrintDocument): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${renderStyles(footer)}
      </head>
      <body>
        <header><b>${organisationName}</b><span>${LOGO} Roundmark</span></header>
        <h1>${title}</h1>
        <p class="neutral">${subtitle}</p>
        ${body}
      </body>
    </html>`.markup;
}
