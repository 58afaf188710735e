export const members = {
  title: 'Members',
  moreSubtitle: 'Invite, approve and set roles',
  you: 'You',
  sections: {
    requested: 'Asking to join',
    invited: 'Invited',
    active: 'In the company',
  },
  titles: {
    requested: 'Request to join',
    invited: 'Invitation',
    active: 'Member',
  },
  goneTitle: 'No longer in the company',
  goneMessage: 'To bring this person in, send them an invitation.',
  adminsOnly: 'Only admins can open this',
  role: 'Role',
  roleDescriptions: {
    field: 'Logs visits. Needs a subscription, with a free trial.',
    viewer: 'Reads the dashboard and all visits. Free.',
    manager: 'Handles follow-ups, reports and exports. Free.',
    admin: 'Also manages forms, members and settings. Free.',
  },
  fieldRole: 'Also logs visits',
  fieldRoleHint: 'Needs a subscription, with a free trial.',
  lastAdmin:
    'You’re the only admin. To change your role or leave, make someone else an admin first.',
  selfDemotion: 'You’ll stop being an admin. Only another admin can undo that.',
  requestHint:
    'Anyone with your company code can ask, under any name. Approve only someone you expect.',
  approve: 'Approve',
  approved: '{{name}} is now a member',
  roleSaved: 'Role saved',
  resend: 'Resend invitation',
  removal: {
    requested: {
      action: 'Deny request',
      confirm: 'Deny',
      done: 'Request denied',
      title: 'Deny the request from {{name}}?',
      message: 'We’ll let them know by email. They can ask again.',
    },
    invited: {
      action: 'Revoke invitation',
      confirm: 'Revoke',
      done: 'Invitation revoked',
      title: 'Revoke the invitation to {{name}}?',
      message: 'It stops working. You can invite them again later.',
    },
    active: {
      action: 'Remove from company',
      confirm: 'Remove',
      done: '{{name}} was removed',
      title: 'Remove {{name}}?',
      message:
        'They lose access. Their visits stay with the company under their name, and those still on their phone will arrive.',
    },
  },
  invite: {
    title: 'Invite by email',
    emailHint: 'They sign up or sign in with this address to accept.',
    submit: 'Send invitation',
    sent: 'Invitation on its way to {{email}}',
  },
  requestCount_one: '1 person asks to join',
  requestCount_other: '{{count}} people ask to join',
  noCrew: {
    title: 'Who logs the visits?',
    message:
      'Bring in your crew, or log visits yourself. Whoever logs visits starts with a free trial.',
    invite: 'Add your crew',
    self: 'I log visits myself',
    selfSaved: 'Start your visits from the Home tab',
  },
  sendsLater: 'Saved. It takes effect once you have signal.',
  joinCode: {
    title: 'Company code',
    hint: 'People enter it in Ronda to ask to join. You approve each one.',
    share: 'Share code',
    shareText:
      'Join {{company}} on Ronda: create an account, tap “Ask to join” and enter the code {{code}}',
    replace: 'Replace',
    replaceTitle: 'Replace the company code?',
    replaceMessage:
      'The current code stops working at once. Members and waiting requests aren’t affected.',
    replaceConfirm: 'Replace code',
  },
} as const;
