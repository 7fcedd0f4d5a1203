import { usePagedQuery } from "./useApiQuery";

export const useTeamMembers = () => usePagedQuery("/admin/team");

export const useInvitations = () => usePagedQuery("/admin/invitations");
