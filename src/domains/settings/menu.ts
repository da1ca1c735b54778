import type { Role } from "@/api";
import type { IconName } from "@/components";
import { ADMIN_ROLES, ALL_ROLES, MANAGER_ROLES } from "@/domains/session";

interface MenuGroup {
  label: string;
  roles: readonly Role[];
  links: { title: string; icon: IconName; path: string }[];
}

export const NOTIFICATIONS_PATH = "/account/notifications";

export const MENU_GROUPS: MenuGroup[] = [
  {
    label: "Manage",
    roles: MANAGER_ROLES,
    links: [
      { title: "Templates", icon: "document-text-outline", path: "/manager/templates" },
      { title: "Schedules", icon: "calendar-outline", path: "/manager/schedules" },
      { title: "Assignments", icon: "swap-horizontal-outline", path: "/manager/assignments" },
      { title: "History", icon: "time-outline", path: "/history" },
    ],
  },
  {
    label: "Admin",
    roles: ADMIN_ROLES,
    links: [
      { title: "Members", icon: "people-outline", path: "/admin/members" },
      { title: "Sites", icon: "storefront-outline", path: "/admin/sites" },
      { title: "Organisation", icon: "business-outline", path: "/admin/organisation" },
      { title: "Plan", icon: "card-outline", path: "/admin/plan" },
    ],
  },
  {
    label: "This phone",
    roles: ALL_ROLES,
    links: [
      { title: "Notifications", icon: "notifications-outline", path: NOTIFICATIONS_PATH },
      { title: "Sync status", icon: "cloud-done-outline", path: "/account/sync" },
      { title: "Settings", icon: "settings-outline", path: "/account/settings" },
    ],
  },
];
