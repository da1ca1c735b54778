import { createConnection, type PhotoInput, type Severity } from "@/api";
import * as sync from "@/sync";
import { runSyncCycle } from "@/sync/cycle";
import { closeWorkspace, openWorkspace } from "@/sync/workspace";
import { createId } from "@/utils/ids";

import { createBlobFiles } from "../fakes/blobFiles";
import { createMemoryStorage } from "../fakes/memoryStorage";
import type { TestMember } from "./testOrganisation";

const JPEG_SIGNATURE = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]);

/** What survives a restart of the app. */
export class TestDevice {
  readonly storedValues = new Map<string, string>();
  readonly storage = createMemoryStorage(this.storedValues);
  readonly files = createBlobFiles(new Map());
  readonly secureStorage = createMemoryStorage();
  clockSkewMs = 0;
}

/** The app's real sync engine on an in-memory device. It syncs only when told to. */
export class TestPhone {
  private constructor(
    readonly member: TestMember,
    readonly device: TestDevice,
    public workspace: sync.Workspace
  ) {}

  /** Returns a phone that has synced once. */
  static async start(
    baseUrl: string,
    member: TestMember,
    device = new TestDevice()
  ): Promise<TestPhone> {
    const phone = new TestPhone(member, device, await openMemberWorkspace(baseUrl, member, device));
    await phone.runCycle();
    return phone;
  }

  async restartApp(): Promise<void> {
    await closeWorkspace(this.workspace);
    this.workspace = await openMemberWorkspace(
      this.workspace.connection.baseUrl,
      this.member,
      this.device
    );
  }

  runCycle(): Promise<boolean> {
    return runSyncCycle(this.workspace);
  }

  /** Like `runCycle`, but resolves with false when a request fails. */
  attemptCycle(): Promise<boolean> {
    return this.runCycle().catch(() => false);
  }

  saveAnswer(runId: string, stepId: string, answer: sync.StepEdit["answer"]): Promise<void> {
    return sync.saveStepEdit(this.workspace, runId, stepId, { answer });
  }

  async addPhoto(runId: string, stepId: string, jpeg?: BlobPart): Promise<PhotoInput> {
    const photo = await this.takePhoto(jpeg);
    await sync.saveStepEdit(this.workspace, runId, stepId, { addedPhotos: [photo] });
    return photo;
  }

  /** Stores a unique image. Its temporary file is gone afterwards, as when the cache is emptied. */
  async takePhoto(jpeg: BlobPart = JPEG_SIGNATURE): Promise<PhotoInput> {
    const uri = URL.createObjectURL(new Blob([jpeg, createId()]));
    const photo = await sync.storePhotoFile(this.workspace, {
      uri,
      width: 1600,
      height: 1200,
      source: "camera",
    });
    URL.revokeObjectURL(uri);
    return photo;
  }

  submitRun(runId: string): Promise<void> {
    return sync.submitRun(this.workspace, runId);
  }

  /** Returns the new issue's ID. */
  async reportIssue(
    siteId: string,
    severity: Severity,
    photos: PhotoInput[] = []
  ): Promise<string> {
    let issueId = "";
    await sync.saveAction(this.workspace, (stamp) => {
      issueId = stamp.id;
      return {
        issue: {
          ...stamp,
          siteId,
          severity,
          photos,
          title: "Fire exit is chained",
          description: "",
        },
      };
    });
    return issueId;
  }

  async openRun(runId: string): Promise<sync.RunView> {
    await sync.loadRun(this.workspace, runId);
    const view = sync.buildRunView(this.workspace.store.getState(), runId);
    if (!view) throw new Error(`runId ${runId} is not on the phone`);
    return view;
  }

  /** Changes the working set in memory, as a pull would. */
  updateWorkingSet(changes: Partial<sync.WorkingSet>): void {
    this.workspace.store.setState(({ workingSet }) => ({
      workingSet: { ...workingSet, ...changes },
    }));
  }

  listQueue(): sync.QueueEntry[] {
    return sync.listQueueEntries(this.workspace.store.getState());
  }

  /** Calls `listener` with the path of each request before it is sent, until the app restarts. */
  interceptRequests(listener: (path: string) => unknown): void {
    this.workspace.connection.client.instance.interceptors.request.use(async (request) => {
      await listener(new URL(request.url ?? "").pathname);
      return request;
    });
  }
}

function openMemberWorkspace(
  baseUrl: string,
  { session, profile }: TestMember,
  device: TestDevice
): Promise<sync.Workspace> {
  return openWorkspace({
    profile,
    connection: createConnection({ baseUrl, session }),
    storage: device.storage,
    files: device.files,
    getDeviceTimeMs: () => Date.now() + device.clockSkewMs,
  });
}
