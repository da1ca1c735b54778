export { toDraftStep } from "./draft/content";
export { describeStep, STEP_TYPES } from "./labels";
export { NewTemplateScreen } from "./screens/NewTemplateScreen";
export { TemplateEditorScreen } from "./screens/TemplateEditorScreen";
export { TemplateScreen } from "./screens/TemplateScreen";
export { TemplatesScreen } from "./screens/TemplatesScreen";
