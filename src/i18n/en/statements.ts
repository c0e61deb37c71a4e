export const statements = {
  title: 'Bank statements',
  linkHint: 'See what the bank has paid',
  checkedUntil: 'Checked up to {{date}}',
  reconciliation: 'Reconciliation',
  uploaded: 'Uploaded',
  upload: 'Upload a statement',
  emptyTitle: 'No statements yet',
  emptyHint:
    'Export a statement in the 1C format from your online bank. We will compare it with the approved payments.',
  allMatched: 'Everything matches',
  allMatchedHint: 'No payment needs a second look',
  noFindings: 'Nothing here',
  noFindingsHint: 'We check again with each new statement.',
  payments_one: '{{count}} payment',
  payments_other: '{{count}} payments',
  transactions_one: '{{count}} transaction',
  transactions_other: '{{count}} transactions',
  unknownPayee: 'Payee not stated',
  debitedOn: 'Debited on {{date, date}}',
  approvedValues: 'Approved instead:',
  account: 'account {{account}}',
  findings: {
    other_details: {
      title: 'Paid with other details',
      hint: 'The account, payee or amount differs from the approved order. If nobody meant that, call the bank now.',
    },
    paid_twice: {
      title: 'Paid twice',
      hint: 'These debits repeat an order that was already paid. Ask the payee to return or offset the money.',
    },
    unapproved: {
      title: 'Paid without approval',
      hint: 'No approved order matches these debits. Make sure that each one is yours.',
    },
    unpaid: {
      title: 'Approved but unpaid',
      hint: 'No statement shows these payments yet. Upload a newer statement, or send them to the bank.',
    },
    missing_document: {
      title: 'No document',
      hint: 'These supplier payments have no accepted document, and none has been requested.',
    },
  },
  result: {
    title: 'Statement imported',
    transactions: 'Transactions',
    debited: 'Debited',
    credited: 'Credited',
    newPayments: 'New debits',
    paidOrders: 'Orders marked as paid',
  },
  dismissal: {
    one: 'This payment is fine',
    all_one: 'Mark {{count}} payment as fine',
    all_other: 'Mark {{count}} payments as fine',
    title: 'Are all these payments fine?',
    hint: 'They will leave this list.',
    confirm: 'Yes, all are fine',
  },
  requests: {
    dueDate: 'Send by',
    submit_one: 'Request {{count}} document',
    submit_other: 'Request {{count}} documents',
    done: 'Requested from the client',
  },
  errors: {
    statement_format_unknown:
      'This is not a 1C statement. In your online bank, export the statement for 1C as a .txt file.',
    statement_not_from_bank:
      'This file holds payments to be sent to a bank. Upload the statement that the bank exports.',
    statement_truncated: 'The file is incomplete. Export the statement again.',
    statement_malformed: 'The file is damaged at line {{lineNumber}}. Export the statement again.',
    statement_value_invalid:
      'Line {{lineNumber}}: cannot read “{{value}}” in the field {{key}}. Export the statement again.',
    statement_value_missing: 'The section at line {{lineNumber}} has no field {{key}}. Export the statement again.',
    statement_too_large: 'The statement is too large. Export a shorter period.',
    statement_account_mismatch:
      'This statement is for account {{account}}, but the company’s account is {{expectedAccount}}.',
  },
};
