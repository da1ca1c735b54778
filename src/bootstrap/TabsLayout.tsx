import { Redirect, Tabs } from "expo-router";
import type { ReactNode } from "react";

import type { Role } from "@/api";
import { type Tab, TabBar } from "@/components";
import {
  ALL_ROLES,
  FIELD_ROLES,
  MANAGER_ROLES,
  OVERSIGHT_ROLES,
  RoleGuard,
  useProfile,
  useUnreadNotificationCount,
} from "@/domains/session";

interface TabRoute extends Tab {
  /** The roles that may open the route. */
  roles: readonly Role[];
  /** The roles that reach it from elsewhere, and have no tab for it. */
  hiddenFor?: readonly Role[];
}

const TAB_ROUTES: TabRoute[] = [
  { name: "index", label: "Home", icon: "home-outline", selectedIcon: "home", roles: FIELD_ROLES },
  {
    name: "actions",
    label: "Actions",
    icon: "alert-circle-outline",
    selectedIcon: "alert-circle",
    roles: FIELD_ROLES,
    hiddenFor: MANAGER_ROLES,
  },
  {
    name: "live",
    label: "Live",
    icon: "pulse-outline",
    selectedIcon: "pulse",
    roles: OVERSIGHT_ROLES,
  },
  {
    name: "triage",
    label: "Issues",
    icon: "alert-circle-outline",
    selectedIcon: "alert-circle",
    roles: MANAGER_ROLES,
  },
  {
    name: "dashboard",
    label: "Dashboard",
    icon: "bar-chart-outline",
    selectedIcon: "bar-chart",
    roles: OVERSIGHT_ROLES,
  },
  {
    name: "history",
    label: "History",
    icon: "time-outline",
    selectedIcon: "time",
    roles: ALL_ROLES,
    hiddenFor: MANAGER_ROLES,
  },
  { name: "more", label: "More", icon: "menu-outline", selectedIcon: "menu", roles: ALL_ROLES },
];

export function TabsLayout(): ReactNode {
  return (
    <RoleGuard roles={ALL_ROLES}>
      <MemberTabs />
    </RoleGuard>
  );
}

function MemberTabs(): ReactNode {
  const { role } = useProfile();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        route.name === "index" && role === "executive" ? (
          <Redirect href="/dashboard" />
        ) : (
          <RoleGuard roles={TAB_ROUTES.find(({ name }) => name === route.name)?.roles ?? []}>
            {children}
          </RoleGuard>
        )
      }
      tabBar={({ state, navigation }) => (
        <MemberTabBar
          routeName={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      {TAB_ROUTES.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function MemberTabBar({
  routeName,
  onSelect,
}: {
  routeName: string | undefined;
  onSelect: (name: string) => void;
}): ReactNode {
  const { role } = useProfile();
  const unreadCount = useUnreadNotificationCount();
  const tabs = listTabs(role).map((tab) => (tab.name === "more" ? { ...tab, unreadCount } : tab));
  const selectedName = tabs.some(({ name }) => name === routeName) ? routeName : "more";
  return <TabBar tabs={tabs} selectedName={selectedName} onSelect={onSelect} />;
}

function listTabs(role: Role): TabRoute[] {
  const tabs = TAB_ROUTES.filter(
    ({ roles, hiddenFor }) => roles.includes(role) && !hiddenFor?.includes(role)
  );
  const firstName = role === "executive" ? "dashboard" : "index";
  return [
    ...tabs.filter(({ name }) => name === firstName),
    ...tabs.filter(({ name }) => name !== firstName),
  ];
}
