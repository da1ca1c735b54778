import { router } from "expo-router";
import type { ReactNode } from "react";

import { Avatar, Screen, type ScreenProps, Touchable } from "@/components";
import { SPACE } from "@/theme";

import { useProfile } from "../hooks";
import { SyncChip } from "./SyncChip";

const HEADER_SIDE_WIDTH = 94;

/** A `Screen` for a tab: the member's avatar on the left and, by default, the sync chip. */
export function TabScreen(props: ScreenProps): ReactNode {
  const { name } = useProfile();
  const avatarButton = (
    <Touchable
      aria-label="Your account"
      onPress={() => router.navigate("/more")}
      style={{ padding: SPACE.xs, paddingLeft: SPACE.md }}
    >
      <Avatar name={name} />
    </Touchable>
  );
  return (
    <Screen
      isTab
      headerLeft={avatarButton}
      headerRight={<SyncChip />}
      headerSideWidth={HEADER_SIDE_WIDTH}
      {...props}
    />
  );
}
