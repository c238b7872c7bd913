export const exportsTexts = {
  exportRecap: 'Export recap',
  exportWallet: 'Export wallet history',
  shareStatement: 'Share statement',
  statementLanguage: 'Language of the statement',
  sharePdf: 'Share PDF',
  shareText: 'Send as text',
  pdfOffline: 'The PDF needs a connection.',
  fileNames: { statement: 'statement', recap: 'recap', wallet: 'wallet-history' },
  errors: {
    export_too_large:
      'An export holds up to {{maxRowCount, integer}} rows. Choose one month and try again.',
    export_unavailable: "The file couldn't be made just now. Try again in a minute.",
  },
}
