import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";

import { Avatar, Chip, ListCard, ListRow, RowGroup, ScrollBody, SectionLabel } from "@/components";
import { ROLE_LABELS, TabScreen, useProfile, useUnreadNotificationCount } from "@/domains/session";

import { AccountSection } from "../components/AccountSection";
import { MENU_GROUPS, NOTIFICATIONS_PATH } from "../menu";

export function MoreScreen(): ReactNode {
  const { name, role, organisationName } = useProfile();
  const unreadCount = useUnreadNotificationCount();
  const unreadChip =
    unreadCount > 0 ? <Chip tone="danger" label={`${unreadCount} unread`} /> : undefined;
  return (
    <TabScreen title="More">
      <ScrollBody>
        <ListCard
          title={name}
          subtitle={`${ROLE_LABELS[role]} · ${organisationName}`}
          leading={<Avatar name={name} size={56} />}
          onPress={() => router.navigate("/account/settings")}
        />
        {MENU_GROUPS.filter(({ roles }) => roles.includes(role)).map(({ label, links }) => (
          <Fragment key={label}>
            <SectionLabel>{label}</SectionLabel>
            <RowGroup>
              {links.map(({ title, icon, path }) => (
                <ListRow
                  key={path}
                  title={title}
                  icon={icon}
                  trailing={path === NOTIFICATIONS_PATH ? unreadChip : undefined}
                  onPress={() => router.navigate(path)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
        <AccountSection />
      </ScrollBody>
    </TabScreen>
  );
}
