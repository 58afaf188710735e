import type {Session} from '../../session/Session';
import type {MembershipSummary} from '../../types';

/** Accepts `invitation` and opens its company. The user's email must be verified. */
export async function acceptInvitation(
  session: Session,
  invitation: MembershipSummary,
): Promise<void> {
  await session.api.client.acceptInvitation(invitation.id);
  await session.refreshAccount();
  session.selectCompany(invitation.companyId);
}
