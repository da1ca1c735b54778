// Calls to the dev server's /dev routes.
import axios from "axios";

const SIGN_IN_CODE = /\d{6}/;

interface Email {
  to: string;
  subject: string;
  body: string;
}

interface Push {
  token: string;
  kind: string;
  title: string;
  body: string;
  targetId: string;
}

export interface Fault {
  kind: "server_error" | "timeout" | "lost_response" | "captive_portal";
  pathPrefix: string;
  count: number;
}

export async function findLastEmail(
  serverUrl: string,
  address: string,
  subjectPattern = /./
): Promise<Email | undefined> {
  const { data } = await axios.get<Email[]>(`${serverUrl}/dev/mailbox`);
  return data.findLast(({ to, subject }) => to === address && subjectPattern.test(subject));
}

/** Returns the last sign-in code sent to `address`, or an empty string if there is none. */
export async function findSignInCode(serverUrl: string, address: string): Promise<string> {
  const email = await findLastEmail(serverUrl, address, SIGN_IN_CODE);
  return email?.subject.match(SIGN_IN_CODE)?.[0] ?? "";
}

export async function listPushes(serverUrl: string): Promise<Push[]> {
  return (await axios.get<Push[]>(`${serverUrl}/dev/pushes`)).data;
}

export async function setServerTime(serverUrl: string, time: Date): Promise<void> {
  await axios.post(`${serverUrl}/dev/clock`, { time });
}

/** Runs every background job once. */
export async function runJobs(serverUrl: string): Promise<void> {
  await axios.post(`${serverUrl}/dev/jobs`);
}

export async function addFault(serverUrl: string, fault: Fault): Promise<void> {
  await axios.post(`${serverUrl}/dev/faults`, fault);
}
