import { type ReactNode, useState } from "react";

import { ListRow, RowGroup, SectionLabel } from "@/components";
import { SignOutSheet, SwitchOrganisationSheet } from "@/domains/auth";
import { useProfile } from "@/domains/session";

export function AccountSection(): ReactNode {
  const { organisationName } = useProfile();
  const [openSheet, setOpenSheet] = useState<"switch" | "signOut">();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <RowGroup>
        <ListRow
          title="Switch organisation"
          subtitle={organisationName}
          icon="repeat-outline"
          onPress={() => setOpenSheet("switch")}
        />
        <ListRow
          title="Sign out"
          icon="log-out-outline"
          tone="danger"
          trailing={null}
          onPress={() => setOpenSheet("signOut")}
        />
      </RowGroup>
      <SwitchOrganisationSheet isOpen={openSheet === "switch"} onClose={closeSheet} />
      <SignOutSheet isOpen={openSheet === "signOut"} onClose={closeSheet} />
    </>
  );
}
