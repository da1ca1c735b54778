import axios from "axios";

import type { Assignment, Session, Site, Step, TemplateVersion } from "@/api";

import { buildContent, buildStep } from "./builders";
import type { Fault } from "./devRoutes";
import { type ServerProcess, startServerProcess } from "./serverProcess";
import { type TestMember, toTestMember } from "./testOrganisation";
import { TestPhone } from "./testPhone";

export interface FieldScenario {
  site: Site;
  worker: TestMember;
  colleague: TestMember;
  /** The worker's phone, synced once. */
  phone: TestPhone;
  steps: Step[];
  /** The first step's ID. */
  stepId: string;
  /** The IDs of the assignments, which both members share. */
  runIds: string[];
  /** The first assignment's ID. */
  runId: string;
}

/** The in-memory stand-in for the server, running for the tests of one Jest file. */
export class FakeApi {
  url = "";

  constructor() {
    let server: ServerProcess | undefined;
    beforeAll(async () => {
      server = await startServerProcess("fakeapi");
      this.url = server.url;
    });
    afterEach(() => axios.delete(`${this.url}/control/faults`));
    afterAll(() => server?.stopServer());
  }

  async sendControl<Result>(route: string, body: object): Promise<Result> {
    return (await axios.post<Result>(`${this.url}/control/${route}`, body)).data;
  }

  addFault(kind: Fault["kind"], pathPrefix: string, count = 1): Promise<void> {
    return this.sendControl("faults", { kind, pathPrefix, count });
  }

  async createScenario({ stepCount = 1, runCount = 1 } = {}): Promise<FieldScenario> {
    const { site, sessions } = await this.sendControl<{ site: Site; sessions: [Session, Session] }>(
      "organisations",
      {
        roles: ["worker", "worker"],
      }
    );
    const firstStep = buildStep();
    const steps = [firstStep, ...Array.from({ length: stepCount - 1 }, () => buildStep())];
    const version = await this.sendControl<TemplateVersion>("template-versions", {
      siteId: site.id,
      content: buildContent(steps),
    });
    const createAssignment = async (): Promise<string> =>
      (
        await this.sendControl<Assignment>("assignments", {
          templateVersionId: version.id,
          dueAt: new Date(),
        })
      ).id;
    const runId = await createAssignment();
    const runIds = [
      runId,
      ...(await Promise.all(Array.from({ length: runCount - 1 }, createAssignment))),
    ];
    const worker = toTestMember(this.url, sessions[0]);
    const colleague = toTestMember(this.url, sessions[1]);
    const phone = await TestPhone.start(this.url, worker);
    return { site, worker, colleague, phone, steps, stepId: firstStep.id, runIds, runId };
  }
}
