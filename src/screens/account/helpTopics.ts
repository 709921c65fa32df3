export interface HelpEntry {
  question: string;
  answer: string;
}

export const HELP_TOPICS: { title: string; entries: HelpEntry[] }[] = [
  {
    title: 'Starting and reserving',
    entries: [
      {
        question: 'Why can’t I start a wash?',
        answer:
          'Close the door, then turn on remote operation on the washer’s panel. For safety, opening the door turns it off again.',
      },
      {
        question: 'Does a reservation need the internet?',
        answer:
          'Only to set, change or cancel it. The washer keeps the time itself and starts even if your Wi-Fi is down. Opening the door cancels the reservation.',
      },
      {
        question: 'Why does the finish time move?',
        answer:
          'The washer adjusts to the size and dampness of the load. On models that support it, Spinwell also learns from earlier runs.',
      },
    ],
  },
  {
    title: 'Connection and notifications',
    entries: [
      {
        question: 'Why is my washer offline?',
        answer:
          'Check that it has power and that your router is on. After a new router or Wi-Fi password, open the washer’s settings and choose Change Wi-Fi. Your history and settings are kept.',
      },
      {
        question: 'Why don’t I get notifications?',
        answer:
          'Open Notifications under your washer on the Account tab, and check that your phone allows them. Every notice is also listed in Activity.',
      },
      {
        question: 'Why is a feature missing?',
        answer:
          'Features differ by model. Spinwell shows only the ones your washer has.',
      },
    ],
  },
  {
    title: 'Your household',
    entries: [
      {
        question: 'How do I share my washer?',
        answer:
          'Create an invitation in the washer’s settings and send the code. The other person signs in with their own account and chooses Join a household.',
      },
      {
        question: 'Selling or buying a used washer?',
        answer:
          'Before you sell, choose Unregister in the washer’s settings to erase your household’s data. If a used washer still belongs to its last owner, do a factory reset on its panel, then add it.',
      },
    ],
  },
];
