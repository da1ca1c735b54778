import { type ReactNode, useState } from "react";

import { describeError, type ScheduleStatus } from "@/api";
import { ConfirmSheet, type IconName, ListRow } from "@/components";
import type { Tone } from "@/theme";

import { useSetScheduleStatus } from "../queries";
import { SCHEDULE_ERROR_MESSAGES } from "../scheduleForm";

interface Transition {
  verb: string;
  icon: IconName;
  tone: Tone;
  message: string;
}

const TRANSITIONS: Record<ScheduleStatus, Transition> = {
  active: {
    verb: "Resume",
    icon: "play-circle-outline",
    tone: "success",
    message: "Upcoming assignments are issued again. Nothing is issued for the time it was paused.",
  },
  paused: {
    verb: "Pause",
    icon: "pause-circle-outline",
    tone: "warning",
    message:
      "Upcoming assignments that no one has started are cancelled. You can resume it at any time.",
  },
  ended: {
    verb: "End",
    icon: "stop-circle-outline",
    tone: "danger",
    message:
      "Upcoming assignments that no one has started are cancelled. Its history stays, but it can't be edited or resumed.",
  },
};

interface ScheduleStatusRowProps {
  scheduleId: string;
  targetStatus: ScheduleStatus;
}

/** A row that moves a schedule to `targetStatus` after a confirmation. */
export function ScheduleStatusRow({ scheduleId, targetStatus }: ScheduleStatusRowProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const setStatus = useSetScheduleStatus(scheduleId);
  const { verb, icon, tone, message } = TRANSITIONS[targetStatus];

  function closeSheet(): void {
    setIsConfirming(false);
    setStatus.reset();
  }

  return (
    <>
      <ListRow
        title={`${verb} schedule`}
        icon={icon}
        tone={tone}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`${verb} this schedule?`}
        message={message}
        confirmLabel={verb}
        isDestructive={targetStatus === "ended"}
        isLoading={setStatus.isPending}
        errorMessage={
          setStatus.error ? describeError(setStatus.error, SCHEDULE_ERROR_MESSAGES) : undefined
        }
        onConfirm={() => setStatus.mutate(targetStatus, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
