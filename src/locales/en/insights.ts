export const insightsTexts = {
  title: 'Insights',
  heading: 'Insights · {{month, month}}',
  sendMessage: 'Message {{name}}',
  emptyTitle: 'Nobody right now',
  emptyDescription: 'This list updates with each report you import.',
  kinds: {
    near_level: {
      label: 'Near a level',
      title_one: '1 creator near a level',
      title_other: '{{count, integer}} creators near a level',
      caption: 'Within 10%',
      rule: 'Creators within 10% of every target of their next level.',
    },
    on_pace: {
      label: 'On pace',
      title_one: '1 creator on pace',
      title_other: '{{count, integer}} creators on pace',
      caption: 'For a higher level by month end',
      rule: 'Creators who reach a higher level if they keep their daily pace until month end.',
    },
    declining: {
      label: 'Declining',
      title_one: '1 creator in sharp decline',
      title_other: '{{count, integer}} creators in sharp decline',
      caption: 'Diamonds down 40% or more',
      rule: 'Diamonds down 40% or more on the month before. A part month is compared day for day.',
    },
    stopped: {
      label: 'Stopped streaming',
      title_one: '1 creator stopped streaming',
      title_other: '{{count, integer}} creators stopped streaming',
      caption: 'Not live since the month before',
      rule: 'Creators who were live the month before and not at all since.',
    },
    rising: {
      label: 'Top risers',
      title_one: '1 top riser',
      title_other: '{{count, integer}} top risers',
      caption: 'Diamonds up 25% or more',
      rule: 'The largest gains of 25% or more on the month before. A part month is compared day for day.',
    },
    top_earner: {
      label: 'Top five',
      title_one: 'Top five bring {{sharePct}}% of income',
      title_other: 'Top five bring {{sharePct}}% of income',
      caption: 'Keep them close',
      rule: 'The five creators who bring in the most commission.',
    },
  },
  units: {
    diamonds_one: '1 diamond',
    diamonds_other: '{{count, integer}} diamonds',
    hours_one: '1 hour',
    hours_other: '{{count, integer}} hours',
    minutes_one: '1 minute',
    minutes_other: '{{count}} minutes',
    validDays_one: '1 valid day',
    validDays_other: '{{count}} valid days',
    list: '{{first}} and {{last}}',
  },
  descriptions: {
    near_level: 'Needs {{shortfall}} for level {{level}}',
    missed_level: '{{shortfall}} short of level {{level}}',
    on_pace: 'Heading for level {{level}}, with {{shortfall}} to go',
    declining: 'Down {{changePct, integer}}% to {{diamonds, integer}} diamonds',
    rising: 'Up {{changePct, integer}}% to {{diamonds, integer}} diamonds',
    declining_per_day:
      'Down {{changePct, integer}}% per day, {{diamonds, integer}} diamonds so far',
    rising_per_day: 'Up {{changePct, integer}}% per day, {{diamonds, integer}} diamonds so far',
    stopped: 'Had {{previousDiamonds, integer}} diamonds in {{previousMonth}}',
    top_earner: '{{sharePct}}% of income · {{diamonds, integer}} diamonds',
  },
  messages: {
    near_level:
      "Hi {{name}}, you're so close! Just {{shortfall}} more in {{month, month}} and you reach level {{level}}, with a bonus of {{bonusIdr, rupiah}}. How can I help?",
    missed_level:
      "Hi {{name}}, in {{month, month}} you were only {{shortfall}} short of level {{level}} and its bonus of {{bonusIdr, rupiah}}. Let's plan how to get it this month!",
    on_pace:
      "Hi {{name}}, great pace in {{month, month}}! Keep it up and you'll reach level {{level}}, with a bonus of {{bonusIdr, rupiah}}. Still to go: {{shortfall}}.",
    declining:
      "Hi {{name}}, I noticed that {{month, month}} has been quieter for you. Is everything all right? Let's talk about what would help.",
    rising:
      "Hi {{name}}, your diamonds are up {{changePct, integer}}% in {{month, month}}. Well done! Tell me what's working, so that we can build on it.",
    declining_per_day:
      "Hi {{name}}, I noticed that {{month, month}} has been quieter for you so far. Is everything all right? Let's talk about what would help.",
    rising_per_day:
      "Hi {{name}}, your diamonds per day are up {{changePct, integer}}% so far in {{month, month}}. Well done! Tell me what's working, so that we can build on it.",
    stopped:
      "Hi {{name}}, we've missed your lives in {{month, month}}. Is everything all right? If anything is in the way, tell me and we'll sort it out together.",
    top_earner:
      "Hi {{name}}, with {{diamonds, integer}} diamonds you're in our top five for {{month, month}}. Thank you! Is there anything you need from us?",
  },
  errors: {},
}
