import { YStack } from "@tamagui/stacks";
import Constants from "expo-constants";
import type { ReactNode } from "react";

import {
  ListRow,
  Logo,
  PillGroup,
  RowGroup,
  Screen,
  ScrollBody,
  SectionLabel,
  showToast,
  SwitchRow,
  Text,
} from "@/components";
import { NotificationSettingsRow } from "@/domains/notifications";
import { type Preferences, usePreferences } from "@/domains/preferences";
import { useSession } from "@/domains/session";

import { AccountSection } from "../components/AccountSection";
import { NameRow } from "../components/NameRow";

const THEME_OPTIONS = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function SettingsScreen(): ReactNode {
  const email = useSession().session?.email;
  const { theme, advanceOnPass, updatePreferences } = usePreferences();

  function savePreferences(changes: Partial<Preferences>): void {
    updatePreferences(changes).catch(() =>
      showToast("Couldn't save this setting. It lasts until you close the app.", { isError: true })
    );
  }

  return (
    <Screen title="Settings">
      <ScrollBody>
        <SectionLabel>Profile</SectionLabel>
        <RowGroup>
          <NameRow />
          <ListRow title="Email" subtitle={email} icon="mail-outline" />
        </RowGroup>
        <SectionLabel>This phone</SectionLabel>
        <RowGroup>
          <ListRow title="Theme" icon="contrast-outline">
            <PillGroup
              label="Theme"
              options={THEME_OPTIONS}
              value={theme}
              onChange={(value) => savePreferences({ theme: value })}
            />
          </ListRow>
          <SwitchRow
            label="Advance on pass"
            description="Go to the next step after a passing answer."
            icon="play-forward-outline"
            value={advanceOnPass}
            onChange={(value) => savePreferences({ advanceOnPass: value })}
          />
          <NotificationSettingsRow />
        </RowGroup>
        <AccountSection />
        <YStack alignItems="center" gap="sm" paddingVertical="md">
          <Logo size={32} />
          <Text
            variant="small"
            color="secondary"
          >{`Roundmark ${Constants.expoConfig?.version}`}</Text>
        </YStack>
      </ScrollBody>
    </Screen>
  );
}
