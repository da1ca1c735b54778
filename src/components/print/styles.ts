import { lightColors as colors, type Tone } from "@/theme/colors";

import type { Html } from "./html";

const TONES: Tone[] = ["primary", "success", "warning", "danger", "neutral"];

const TONE_RULES = TONES.map(
  (tone) =>
    `.${tone} { color: ${colors[tone]}; } .badge.${tone} { background: ${colors[`${tone}-tint`]}; }`
).join("\n");

// Spacing is above each block, since space below the last one could start a blank page.
// Figures are inline blocks, which neither WebKit nor Chromium splits across pages.
const RULES = `
* { box-sizing: border-box; margin: 0; }
body {
  font: 11.5px/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  color: ${colors.text};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
header {
  display: flex; justify-content: space-between; align-items: center; gap: 16px;
  padding-bottom: 10px; border-bottom: 2px solid ${colors["primary-fill"]}; font-size: 14px;
}
header span { white-space: nowrap; font-size: 12px; color: ${colors.secondary}; }
header svg { width: 18px; height: 18px; margin-right: 2px; vertical-align: -5px; }
h1 { margin-top: 18px; font-size: 25px; line-height: 1.25; }
h2 { margin-top: 22px; font-size: 16px; }
h3 { margin-top: 14px; font-size: 13px; }
h4 { font-size: 12.5px; }
h1, h2, h3, h4, thead { break-after: avoid; break-inside: avoid; }
tr, article, figure, .figures, .notice { break-inside: avoid; }
.note, figcaption { font-size: 10px; color: ${colors.secondary}; }
.notice {
  margin-top: 8px; padding: 7px 12px; border-radius: 6px;
  color: ${colors.warning}; background: ${colors["warning-tint"]};
}
.badge {
  display: inline-block; padding: 1px 8px; border-radius: 10px;
  font-size: 10px; font-weight: 700; white-space: nowrap;
}
.details { display: flex; flex-wrap: wrap; margin-top: 6px; }
.details > div { width: 25%; padding: 10px 12px 0 0; }
.figures { display: flex; margin-top: 16px; padding: 10px 0; border-radius: 8px; background: ${colors.nested}; }
.figures > div { flex: auto; padding: 0 8px; text-align: center; white-space: nowrap; }
.figures > div + div { border-left: 1px solid ${colors.border}; }
.figures b { font-size: 22px; vertical-align: middle; }
.figures + .note { margin-top: 8px; }
table { width: 100%; margin-top: 6px; border-spacing: 0; table-layout: fixed; font-size: inherit; }
th, td { padding: 5px 6px; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
th { font-size: 10px; color: ${colors.secondary}; background: ${colors.nested}; }
article { margin-top: 8px; padding: 10px 12px; border: 1px solid ${colors.border}; border-radius: 8px; }
.two-columns { display: flex; gap: 16px; }
.two-columns > div { flex: 1; }
.two-columns figure { padding: 0; }
figure { display: inline-block; padding: 8px 6px 0 0; vertical-align: top; }
img, .missing { display: block; max-width: 200px; max-height: 170px; border-radius: 4px; }
td img, td .missing { max-width: 150px; max-height: 130px; }
.signature img { max-width: 260px; max-height: 72px; border: 1px solid ${colors.border}; }
.missing { width: 150px; line-height: 72px; text-align: center; color: ${colors.secondary}; background: ${colors.nested}; }
`;

/** Chromium repeats `footer` on every page. WebKit ignores it. */
export function renderStyles(footer: string): Html {
  const footerRule = `@page { @bottom-left { content: "${escapeCssString(footer)}"; font: 7pt sans-serif; } }`;
  return { markup: `<style>${RULES}${TONE_RULES}${footerRule}</style>` };
}

function escapeCssString(text: string): string {
  return text.replace(/["\\<\n\r\f]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `);
}
