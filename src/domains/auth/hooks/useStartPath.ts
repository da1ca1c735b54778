import { useSession } from "@/domains/session";

/** Returns the path of the first screen that the current session may open. */
export function useStartPath(): string {
  const { session, member } = useSession();
  if (member) return "/";
  return session ? "/join" : "/welcome";
}
