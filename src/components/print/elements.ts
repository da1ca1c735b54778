import type { Tone } from "@/theme";

import { type Html, html, type HtmlContent } from "./html";

interface Badge {
  label: string;
  tone: Tone;
}

export interface Figure {
  label: string;
  value: string | number;
  tone?: Tone;
  badge?: Badge;
}

/** Renders `text` with its line breaks. */
export function renderLines(text: string): HtmlContent {
  return text
    .trim()
    .split(/\s*\n\s*/)
    .map((line, index) => [index > 0 && html`<br />`, line]);
}

/** Renders a line of secondary text, or nothing without `text`. */
export function renderNote(text: string | undefined): HtmlContent {
  return text && html`<p class="note">${renderLines(text)}</p>`;
}

export function renderNotice(text: string): Html {
  return html`<p class="notice">${text}</p>`;
}

export function renderBadge({ label, tone }: Badge): Html {
  return html`<span class="badge ${tone}">${label}</span>`;
}

export function renderDetails(details: { label: string; value: string }[]): Html {
  const cells = details.map(
    ({ label, value }) => html`<div>${renderNote(label)}<b>${value}</b></div>`
  );
  return html`<div class="details">${cells}</div>`;
}

export function renderFigures(figures: Figure[]): Html {
  const cells = figures.map(
    ({ label, value, tone, badge }) =>
      html`<div>
        <b class="${tone}">${value}</b> ${badge && renderBadge(badge)}${renderNote(label)}
      </div>`
  );
  return html`<div class="figures">${cells}</div>`;
}

/** `columns` maps each heading to its width in percent. */
export function renderTable(columns: Record<string, number>, rows: HtmlContent[][]): Html {
  const headings = Object.entries(columns).map(
    ([heading, width]) => html`<th style="width: ${width}%">${heading}</th>`
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function renderRow(cells: HtmlContent[]): Html {
  return html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}
