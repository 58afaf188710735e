export const visits = {
  title: 'Visit',
  unknownMember: 'Former member',
  list: {
    emptyTitle: 'No visits yet',
    emptyForCrew: 'Each visit that you submit is kept here, signal or not.',
    emptyForOffice: 'Each visit appears here as soon as the crew sends it.',
  },
  tabs: {
    label: 'Parts of the visit',
    answers: 'Answers',
    photos: 'Photos',
    files: 'Files',
    history: 'History',
  },
  summary: {
    author: 'By',
    date: 'Date',
    passCount: '{{passCount}} of {{totalCount}} passed',
    started: 'Started',
    submitted: 'Submitted',
    received: 'Received',
    notReceived: 'Not yet',
  },
  location: {
    map: 'Where the visit was logged',
    atSite: 'At the site',
    distance: '{{distance}} from the site',
  },
  flags: {
    incomplete: 'Some required answers are missing.',
    archivedForm: 'This visit arrived after its form was archived.',
    accessEnded:
      'This visit arrived after its author had stopped logging visits for the company.',
    clockSkew:
      'A phone’s clock was wrong, so some times may be off. The history shows by how much.',
    imported: 'This visit was brought in from earlier records.',
    dateOnly: 'Those records give its day, but no time.',
  },
  answers: {
    all: 'All answers',
    notAnswered: 'Not answered',
    nothingAnswered: 'Nothing was entered.',
    officeOnly: 'Office only',
    edit: 'Edit {{title}}',
    expandAll: 'Open all',
    collapseAll: 'Close all',
  },
  photos: {
    emptyTitle: 'No photos',
    emptyMessage: 'Edit the visit to add photos to any answer.',
  },
  files: {
    emptyTitle: 'No files',
    onTheWay: 'On the way',
  },
  history: {
    revision: 'Revision {{revision}}',
    submitted: 'Submitted',
    received: 'Received: {{time}}',
    added: 'Added',
    removed: 'Removed',
    blank: 'Nothing',
    values: {old: 'Before', new: 'After', lost: 'Not kept', kept: 'Kept'},
    openFile: 'Open {{fileName}}',
    note: 'Note on “{{question}}”',
    file: 'File',
    markup_one: '1 mark',
    markup_other: '{{count}} marks',
    voidReason: 'Reason for voiding',
    ownChangeLost: 'Your change wasn’t kept: {{winner}} changed this later.',
    changeLost:
      '{{loser}}’s change wasn’t kept: {{winner}} changed this later.',
    clockAhead: 'The phone’s clock was {{duration}} ahead',
    clockBehind: 'The phone’s clock was {{duration}} behind',
  },
  conflict: {
    title: 'One of your changes wasn’t kept',
    message:
      'A later edit of {{visit}} changed the same thing. Your version is still in its history.',
    action: 'See both versions',
  },
  unsavedEdit: {
    title: 'Your edit isn’t finished',
    message:
      'The office won’t see your changes to {{visit}} until you save them.',
    action: 'Finish editing',
  },
  actions: {
    openCustomer: 'Open customer',
    openFollowUps: 'See follow-ups',
  },
  void: {
    action: 'Void visit',
    actionHint: 'For a duplicate or a visit filed by mistake',
    title: 'Void this visit?',
    message:
      'It leaves the counts, the follow-up list and exports. It keeps its history, and you can restore it.',
    reason: 'Reason',
    reasonPlaceholder: 'For example: logged twice',
    reasonRequired: 'Say why this visit is void.',
    voided: 'Visit voided',
    notice: 'This visit was voided',
    restore: 'Restore visit',
    restored: 'Visit restored',
  },
} as const;
