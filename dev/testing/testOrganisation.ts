import * as api from "@/api";
import { getLocalDate } from "@/utils/dates";
import { createId } from "@/utils/ids";

import { findSignInCode } from "./devRoutes";

const DEFAULT_NAMES: Record<api.Role, string> = {
  worker: "Alex Morgan",
  auditor: "Jo Patel",
  manager: "Sam Reid",
  executive: "Dana Whitfield",
  admin: "Chris Okafor",
};

export interface TestMember {
  id: string;
  session: api.Session;
  profile: api.Profile;
  client: api.Client;
}

/** An organisation with an admin and "Site A" in London, arranged through the real API. */
export class TestOrganisation {
  private constructor(
    readonly serverUrl: string,
    readonly admin: TestMember,
    readonly site: api.Site
  ) {}

  static async create(serverUrl: string): Promise<TestOrganisation> {
    const admin = await createAdmin(serverUrl);
    const body = { name: "Site A", code: "A", timeZone: "Europe/London" };
    const { data: site } = await api.createSite({ client: admin.client, body });
    return new TestOrganisation(serverUrl, admin, site);
  }

  async createSite(name: string, timeZone = "Europe/London"): Promise<api.Site> {
    return (
      await api.createSite({ client: this.admin.client, body: { name, code: name, timeZone } })
    ).data;
  }

  async createMember(
    role: api.Role,
    overrides: Partial<api.InviteInput> = {}
  ): Promise<TestMember> {
    const body = {
      email: createEmail(),
      name: DEFAULT_NAMES[role],
      role,
      siteIds: [this.site.id],
      ...overrides,
    };
    const { data: invite } = await api.createInvite({ client: this.admin.client, body });
    const client = await signIn(this.serverUrl, body.email);
    const { data: session } = await api.acceptInvite({ client, body: { inviteId: invite.id } });
    return toTestMember(this.serverUrl, session);
  }

  async publishTemplate(content: api.TemplateContent): Promise<api.TemplateVersion> {
    const { client } = this.admin;
    const id = createId();
    const { data: draft } = await api.createTemplate({ client, body: { id, content } });
    const { data } = await api.publishTemplate({
      client,
      path: { id },
      body: { revision: draft.summary.revision },
    });
    return api.zTemplateVersion.parse(data.published);
  }

  /** Schedules the template at Site A, by default once, at 17:00 on the server's today. */
  async createSchedule(
    version: api.TemplateVersion,
    assignees: TestMember[],
    overrides: Partial<api.ScheduleInput> = {}
  ): Promise<api.CreateScheduleResponse> {
    const { client } = this.admin;
    const { serverTime } = (await api.pullWorkingSet({ client })).data;
    const body: api.ScheduleInput = {
      templateId: version.templateId,
      siteIds: [this.site.id],
      assigneeIds: assignees.map(({ id }) => id),
      shared: false,
      recurrence: "once",
      dueTimes: ["17:00"],
      startDate: getLocalDate(serverTime, this.site.timeZone),
      ...overrides,
    };
    return (await api.createSchedule({ client, body })).data;
  }

  /** Publishes `content`, schedules it for `assignee` and returns their first assignment of it. */
  async assignChecklist(
    content: api.TemplateContent,
    assignee: TestMember,
    overrides: Partial<api.ScheduleInput> = {}
  ): Promise<api.Assignment> {
    const version = await this.publishTemplate(content);
    await this.createSchedule(version, [assignee], overrides);
    const { assignments } = (await api.pullWorkingSet({ client: assignee.client })).data;
    return api.zAssignment.parse(
      assignments?.find(({ templateId }) => templateId === version.templateId)
    );
  }
}

export function createEmail(): string {
  return `${createId().slice(-12)}@example.com`;
}

async function signIn(baseUrl: string, email: string): Promise<api.Client> {
  return api.createConnection({ baseUrl, session: await createUserSession(baseUrl, email) }).client;
}

/** Returns the admin of a new organisation that has nothing else. */
export async function createAdmin(baseUrl: string): Promise<TestMember> {
  const { data: session } = await api.createOrganisation({
    client: await signIn(baseUrl, createEmail()),
    body: { requestId: createId(), name: "Fernhill Foods", memberName: DEFAULT_NAMES.admin },
  });
  return toTestMember(baseUrl, session);
}

export async function createUserSession(baseUrl: string, email: string): Promise<api.Session> {
  const { client } = api.createConnection({ baseUrl });
  await api.requestSignInCode({ client, body: { email } });
  const code = await findSignInCode(baseUrl, email);
  const { data: session } = await api.verifySignInCode({ client, body: { email, code } });
  return session;
}

export function toTestMember(baseUrl: string, session: api.Session): TestMember {
  const profile = api.zProfile.parse(session.profile);
  return {
    id: profile.memberId,
    session,
    profile,
    client: api.createConnection({ baseUrl, session }).client,
  };
}
