export const reports = {
  sharePdf: 'Share PDF',
  sendToCustomer: 'Send report to customer',
  preview: 'Preview',
  language: 'Report language',
  includeNotes: 'Include notes',
  officeOnlyHint: 'Office-only answers always stay out.',
  making: 'Making the PDF…',
  needsSignal: 'Making this PDF needs signal. Try again when you have some.',
  unsent:
    'The latest changes haven’t reached the office yet, so the PDF would leave them out. Check your signal and Sync status.',
  copy: 'No signal, so you’ll share the copy saved on this phone ({{time}}).',
  outdatedCopy:
    'No signal. The copy saved on this phone ({{time}}) lacks the latest changes or photos.',
  missingPhotos_one: '1 photo hasn’t arrived yet',
  missingPhotos_other: '{{count}} photos haven’t arrived yet',
  missingPhotosHint:
    'If you share now, the PDF marks each missing photo with an empty frame.',
  followUpCount_one: '1 follow-up',
  followUpCount_other: '{{count}} follow-ups',
  omitted_one:
    '1 follow-up stays out, because its answer is office-only or no longer in the visit.',
  omitted_other:
    '{{count}} follow-ups stay out, because their answers are office-only or no longer in the visit.',
  tooMany: 'One PDF holds up to {{limit}} follow-ups. Select fewer.',
  send: {
    recipient: 'Customer’s email',
    message: 'Message',
    messagePlaceholder: 'Optional',
    replyHint: 'Replies go to {{email}}.',
    waitForPhotos: 'Wait for the photos',
    previewNeedsSignal:
      'The preview needs signal. You can still send: the report goes out when signal is back.',
    action: 'Send report',
    sending: 'The report is on its way',
    waiting: 'The report goes out when its photos arrive',
    queued: 'The report goes out when you have signal',
  },
  deliveries: {
    title: 'Reports to the customer',
    revision: 'Revision {{revision}}',
    waitingForPhotos: 'Waiting for photos',
    refused: 'The email was refused: {{reason}}',
    failed: 'The report couldn’t be sent.',
    notReceived: 'The report didn’t reach {{email}}. See History for details.',
    sendAgain: 'Send it again',
  },
  export: {
    title: 'Export to Excel',
    visitCount_one: '1 visit to export',
    visitCount_other: '{{total}} visits to export',
    contents: 'With every answer and follow-up, office-only answers included.',
    destination: 'Where it goes',
    download: {
      title: 'Share the file',
      hint: 'Open it in Excel, save it or send it',
      action: 'Export and share',
      progress: 'Making the workbook…',
    },
    mail: {
      title: 'Email it to me',
      action: 'Export and email',
      progress: 'Making the workbook. You can close this; it will be emailed.',
    },
    mailed: 'The export is on its way to {{email}}',
    needsSignal: 'Exporting needs signal. Try again when you have some.',
  },
  viewer: {
    page: 'Page {{pageNumber}} of {{pageCount}}',
    passwordTitle: 'This PDF needs a password',
    passwordMessage: 'Ask the person who made the file.',
    password: 'PDF password',
    wrongPassword: 'That password doesn’t open this file.',
    open: 'Open',
    unreadableTitle: 'This PDF can’t be shown',
    unreadableMessage:
      'The file may be damaged. Share it to try it in another app.',
    notReceivedTitle: 'This file hasn’t arrived yet',
    notReceivedMessage:
      'It’s still on the phone that attached it, and sends when that phone has signal.',
  },
} as const;
