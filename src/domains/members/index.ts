export { InviteMemberScreen } from "./screens/InviteMemberScreen";
export { MemberScreen } from "./screens/MemberScreen";
export { MembersScreen } from "./screens/MembersScreen";
export { PendingInviteScreen } from "./screens/PendingInviteScreen";
