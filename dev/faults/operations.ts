import fc from "fast-check";

import { NETWORK_FAULTS, type NetworkFault } from "./faultyNetwork";

export const PHONE_COUNT = 3;
export const STEP_COUNT = 3;
/** Each phone works on two shared runs and on one of its own. */
export const SHARED_RUN_COUNT = 2;

const OPERATION_COUNT = 80;
const MINUTE_MS = 60_000;
const KIND_WEIGHTS = {
  edit: 12,
  sync: 8,
  editDuringSync: 3,
  addPhoto: 2,
  submit: 2,
  restart: 2,
  skewClock: 2,
  failStorageWrite: 2,
  reportIssue: 1,
  expireTokens: 1,
};

export interface Operation {
  kind: keyof typeof KIND_WEIGHTS;
  phoneIndex: number;
  runIndex: number;
  stepIndex: number;
  value: "pass" | "fail";
  networkFaults: NetworkFault[];
  skewMs: number;
}

const operationArbitrary = fc.record<Operation>({
  kind: fc.oneof(
    ...Object.entries(KIND_WEIGHTS).map(([kind, weight]) => ({
      weight,
      arbitrary: fc.constant(kind as Operation["kind"]),
    }))
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  runIndex: fc.nat(SHARED_RUN_COUNT),
  stepIndex: fc.nat(STEP_COUNT - 1),
  value: fc.constantFrom("pass", "fail"),
  networkFaults: fc.array(fc.oneof(fc.constant("none"), fc.constantFrom(...NETWORK_FAULTS)), {
    maxLength: 6,
  }),
  skewMs: fc.constantFrom(-1440, -10, -1, 1, 10, 1440).map((minutes) => minutes * MINUTE_MS),
});

export function generateOperations(seed: number): Operation[] {
  return fc.sample(operationArbitrary, { seed, numRuns: OPERATION_COUNT, unbiased: true });
}
