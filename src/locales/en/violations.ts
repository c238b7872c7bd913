export const violationsTexts = {
  monthTitle: 'Violations in {{month, month}}',
  attach: 'Add a cut',
  categories: { content: 'Content', schedule: 'Schedule', conduct: 'Conduct', other: 'Other' },
  board: {
    cutMonth: '{{month}} bonus',
    maskingNote: "Names are hidden here. To change a cut, open the creator's month in Recap.",
    empty: {
      all: {
        title: 'No violations',
        description:
          'When a creator breaks a rule, add it here. The board shows it with the name hidden.',
      },
      category: { title: 'None in this category', description: 'Choose another category, or All.' },
    },
  },
  form: {
    title: 'Add violation',
    creator: 'Creator',
    chooseCreator: 'Choose a creator',
    creatorRequired: 'Choose who broke the rule.',
    month: 'Month',
    category: 'Category',
    note: 'What happened',
    noteHint: 'The creator can see this.',
    deduction: 'Bonus cut (optional)',
    noRecap:
      '{{month, month}} has no recap yet. Save this now and add a cut after you import the report.',
    noBonus: 'This creator has no bonus left to cut in {{month, month}}.',
    submit: 'Save violation',
    done: 'Violation saved.',
  },
  cut: {
    title: 'Cut bonus',
    amount: 'Amount',
    reason: 'Reason',
    limit: 'Up to {{remainingBonusIdr, rupiah}}, what is left of the bonus.',
    overpayment:
      'The creator has already been paid some of this. It will come out of later months.',
    noBonus: 'There is no bonus to cut this month.',
    fullyCut: 'The whole bonus has been cut.',
    submit: 'Confirm cut',
    done: 'Bonus cut by {{deductionIdr, rupiah}}.',
  },
  reversal: { title: 'Restore bonus', badge: 'Restored', done: 'Bonus restored.' },
  errors: {
    deduction_exceeds_bonus:
      'A cut cannot exceed the bonus. {{remainingBonusIdr, rupiah}} is left.',
    deduction_exists: 'This violation already has a cut.',
    deduction_missing: 'This violation has no cut to restore.',
    deduction_needs_recap: 'Import the report for {{month, month}} before cutting its bonus.',
  },
}
