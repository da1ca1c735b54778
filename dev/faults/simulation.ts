import assert from "node:assert";

import { buildContent, buildStep } from "@dev/testing/builders";
import { setServerTime } from "@dev/testing/devRoutes";
import { TestOrganisation } from "@dev/testing/testOrganisation";
import { TestPhone } from "@dev/testing/testPhone";

import { type PhotoInput, pullWorkingSet, type Step } from "@/api";
import { createId } from "@/utils/ids";

import { injectNetworkFaults } from "./faultyNetwork";
import { type Operation, PHONE_COUNT, SHARED_RUN_COUNT, STEP_COUNT } from "./operations";

/** Longer than an access token lasts. */
const TOKEN_EXPIRY_MS = 16 * 60_000;
const STORAGE_ERROR = new Error("simulated storage failure");

/** An edit that its phone reported as saved. Its note is unique. */
export interface SavedEdit {
  phone: TestPhone;
  runId: string;
  stepId: string;
  note: string;
}

/** Several phones on the real server, and a record of all that they saved. */
export class Simulation {
  readonly lastEdits = new Map<string, SavedEdit>();
  readonly photos: PhotoInput[] = [];
  readonly issueIds: string[] = [];
  readonly submittedRunIds = new Set<string>();
  readonly startedRunIds = new Set<string>();
  private readonly phonesWithFailingStorage = new Set<TestPhone>();

  private constructor(
    readonly organisation: TestOrganisation,
    readonly runIdsByPhone: Map<TestPhone, string[]>,
    private readonly steps: Step[]
  ) {
    for (const phone of runIdsByPhone.keys()) {
      const { multiSet } = phone.device.storage;
      phone.device.storage.multiSet = (entries) =>
        this.phonesWithFailingStorage.delete(phone)
          ? Promise.reject(STORAGE_ERROR)
          : multiSet(entries);
    }
  }

  static async create(serverUrl: string): Promise<Simulation> {
    const organisation = await TestOrganisation.create(serverUrl);
    const workers = await Promise.all(
      Array.from({ length: PHONE_COUNT }, () => organisation.createMember("worker"))
    );
    const steps = Array.from({ length: STEP_COUNT }, () => buildStep({ required: false }));
    const version = await organisation.publishTemplate(buildContent(steps));
    const dueTimes = Array.from({ length: SHARED_RUN_COUNT }, (_, index) => `1${index}:00`);
    await organisation.createSchedule(version, workers, { shared: true, dueTimes });
    await organisation.createSchedule(version, workers);

    const runIdsByPhone = new Map<TestPhone, string[]>();
    for (const worker of workers) {
      const phone = await TestPhone.start(serverUrl, worker);
      const { assignments } = phone.workspace.store.getState().workingSet;
      const sortedAssignments = assignments.toSorted((left, right) =>
        left.dueAt.localeCompare(right.dueAt)
      );
      runIdsByPhone.set(
        phone,
        sortedAssignments.map(({ id }) => id)
      );
    }
    return new Simulation(organisation, runIdsByPhone, steps);
  }

  async applyOperation(operation: Operation): Promise<void> {
    const [phone, runIds] = [...this.runIdsByPhone][operation.phoneIndex] ?? [];
    const runId = runIds?.[operation.runIndex];
    const stepId = this.steps[operation.stepIndex]?.id;
    assert(phone && runId && stepId);
    try {
      await this.runOperation(operation, { phone, runId, stepId, note: createId() });
    } catch (error) {
      if (error !== STORAGE_ERROR) throw error;
    }
  }

  /** Ends all faults. Each phone syncs twice, so that it also sees the others' last work. */
  async syncAllPhones(): Promise<void> {
    this.phonesWithFailingStorage.clear();
    for (const phone of [...this.runIdsByPhone.keys(), ...this.runIdsByPhone.keys()]) {
      injectNetworkFaults(phone.workspace.connection.client.instance, []);
      await phone.runCycle();
    }
  }

  private async runOperation(operation: Operation, edit: SavedEdit): Promise<void> {
    const { phone } = edit;
    switch (operation.kind) {
      case "sync":
      case "editDuringSync": {
        await phone.openRun(edit.runId);
        injectNetworkFaults(phone.workspace.connection.client.instance, operation.networkFaults);
        const cycle = phone.attemptCycle();
        await new Promise(setImmediate);
        if (operation.kind === "editDuringSync")
          await this.applyOperation({ ...operation, kind: "edit" });
        await cycle;
        return injectNetworkFaults(phone.workspace.connection.client.instance, []);
      }
      case "restart":
        return phone.restartApp();
      case "skewClock":
        phone.device.clockSkewMs += operation.skewMs;
        return;
      case "failStorageWrite":
        this.phonesWithFailingStorage.add(phone);
        return;
      case "expireTokens":
        return this.advanceTime(TOKEN_EXPIRY_MS);
      case "reportIssue": {
        const photo = await phone.takePhoto();
        this.issueIds.push(await phone.reportIssue(this.organisation.site.id, "high", [photo]));
        this.photos.push(photo);
        return;
      }
      default:
        return this.changeRun(operation, edit);
    }
  }

  private async changeRun({ kind, value }: Operation, edit: SavedEdit): Promise<void> {
    const { phone, runId, stepId, note } = edit;
    if ((await phone.openRun(runId)).isCompleted) return;
    if (kind === "submit") {
      await phone.submitRun(runId);
      this.submittedRunIds.add(runId);
    } else if (kind === "addPhoto") {
      this.photos.push(await phone.addPhoto(runId, stepId));
    } else {
      await phone.saveAnswer(runId, stepId, { value, note });
      this.lastEdits.set([phone.member.id, runId, stepId].join(), edit);
    }
    this.startedRunIds.add(runId);
  }

  private async advanceTime(durationMs: number): Promise<void> {
    const { serverTime } = (await pullWorkingSet({ client: this.organisation.admin.client })).data;
    await setServerTime(this.organisation.serverUrl, new Date(Date.parse(serverTime) + durationMs));
    for (const phone of this.runIdsByPhone.keys()) phone.device.clockSkewMs += durationMs;
  }
}
