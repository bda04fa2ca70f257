export * from './invitations.service';
