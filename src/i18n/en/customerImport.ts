export const customerImport = {
  title: 'Import customers',
  introTitle: 'From Excel or CSV',
  introMessage:
    'Name the columns in the first row. Only the customer is required. You’ll see a summary before anything is added.',
  columns: {
    customer: 'Customer',
    contact: 'Contact',
    phone: 'Phone',
    email: 'Email',
    site: 'Site',
    address: 'Address',
  },
  sitesHint: 'For a customer with several sites, use one row for each.',
  chooseFile: 'Choose a file',
  chooseAnother: 'Choose another file',
  newCustomers: 'New customers',
  newSites: 'New sites',
  existingCustomers: 'Already here',
  ignoredColumns: 'These columns won’t be imported: {{columns}}',
  errorsTitle: 'Fix the file first',
  warningsTitle: 'Left as it is',
  moreIssues: 'And {{remainingCount}} more',
  row: 'Row {{rowNumber}}',
  issues: {
    missingHeader: 'No column is named “Customer” or “Name”.',
    cellCount:
      'Its cells don’t line up with the column names. Look for an extra or missing comma.',
    missingValue: '“{{columnName}}” is empty.',
    tooLong: '“{{columnName}}” is too long.',
    invalidValue: '“{{columnName}}” can’t be read.',
    conflictingValue:
      '“{{columnName}}” already has another value, which stays.',
  },
  errors: {
    fileTooLarge: 'This file is too large. Import up to 5 MB at a time.',
    limitExceeded: 'This file is too long. Import up to 10,000 rows at a time.',
    unsupportedFile:
      'Ronda can’t read this file. Save it as .xlsx or .csv, without a password.',
  },
  submit: 'Import',
  done: 'Customers imported',
} as const;
