import {
  createTemplate,
  getTemplate,
  type Step,
  type TemplateContent,
  zTemplateContent,
} from "@/api";
import { createId } from "@/utils/ids";

import { buildContent } from "./builders";
import type { TestMember } from "./testOrganisation";

/** Returns a checklist with one section for each entry of `stepsByTitle`. */
export function buildSectionedContent(stepsByTitle: Record<string, Step[]>): TemplateContent {
  const sections = Object.entries(stepsByTitle).map(([title, steps]) => ({
    id: createId(),
    title,
    steps,
  }));
  return buildContent([], { sections });
}

/** Returns the prompts of each section. */
export function listPrompts(content: { sections: { steps: { prompt: string }[] }[] }): string[][] {
  return content.sections.map(({ steps }) => steps.map(({ prompt }) => prompt));
}

/** Creates a template that was never published, and returns its ID. */
export async function createDraftTemplate(
  { client }: TestMember,
  content: TemplateContent
): Promise<string> {
  return (await createTemplate({ client, body: { id: createId(), content } })).data.summary.id;
}

/** Returns the server's draft of the template, or else its published version. */
export async function fetchNewestContent(
  { client }: TestMember,
  id: string
): Promise<TemplateContent> {
  const { draft, published } = (await getTemplate({ client, path: { id } })).data;
  return zTemplateContent.parse((draft ?? published)?.content);
}
