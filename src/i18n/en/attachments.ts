export const attachments = {
  attach: 'Attach PDF',
  limits: 'Up to {{maxCount}} PDFs a visit, {{maxMegabytes}} MB each.',
  attached: 'Attached {{fileName}}',
  remove: 'Remove {{fileName}}',
  removed: 'Removed {{fileName}}',
  refusals: {
    tooMany:
      'A visit holds up to {{maxCount}} PDFs. Remove one to attach another.',
    tooLarge: 'That file is over {{maxMegabytes}} MB. Choose a smaller PDF.',
    notPdf: 'That file isn’t a PDF. Save it as a PDF and try again.',
  },
} as const;
