export { InvitationsCard } from './InvitationsCard';
export { JoinTeamSheet } from './JoinTeamSheet';
export { LeaveTeamCard } from './LeaveTeamCard';
export { MemberList } from './MemberList';
