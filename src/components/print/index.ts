// The parts of a printed document. They produce HTML text and import no React Native module.
export { renderDocument } from "./document";
export {
  type Figure,
  renderBadge,
  renderDetails,
  renderFigures,
  renderLines,
  renderNote,
  renderNotice,
  renderTable,
} from "./elements";
export { html, type HtmlContent } from "./html";
