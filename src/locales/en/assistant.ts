export const assistantTexts = {
  placeholder: 'Ask about your agency',
  send: 'Send',
  stop: 'Stop',
  newChat: 'New chat',
  source: 'From your {{month, month}} recap',
  thinking: 'Reading your numbers…',
  writing: 'Writing…',
  stopped: 'Stopped before the end.',
  failed: "This couldn't be finished.",
  summarise: 'Summarise',
  summarised: 'Summarised',
  actionPoints: 'Action points',
  copy: 'Copy',
  copied: 'Action points copied.',
  welcome: {
    title: 'Advice from your own numbers',
    description: 'The assistant knows your recaps, insights and campaigns.',
    suggestions: 'Start with',
    disclaimer:
      "Creator names and figures are sent to your platform's AI service. It can be wrong, and it can't change or pay anything.",
  },
  suggestions: {
    calls: { label: 'Who to call', question: 'Who should I call this week?' },
    strategy: { label: 'Strategy', question: 'How can I grow my income next month?' },
    campaigns: { label: 'Campaign ideas', question: 'Which campaign should I run next?' },
    recruiting: { label: 'Recruiting', question: 'What kind of creators should I recruit?' },
  },
  unavailable: {
    title: 'The assistant is not set up',
    description:
      'This server has no AI model connected. Ask your platform to add one. Insights work without it.',
    noInsights: 'Nothing stands out yet. Insights come from the reports you import.',
  },
  threads: {
    title: 'Past chats',
    emptyTitle: 'No chats yet',
    emptyDescription: 'Your chats and their action points are kept here.',
    delete: 'Delete chat',
    deleteNamed: 'Delete “{{title}}”',
    deleteTitle: 'Delete this chat?',
    deleteDescription: '“{{title}}” and its action points will be gone for good.',
  },
  errors: {
    reply_in_progress: 'Wait for the current reply, or stop it first.',
    assistant_busy: 'The assistant is busy with your other chats. Try again in a moment.',
    thread_full: 'This chat is full. Start a new one to go on.',
  },
}
