export interface DemoMeeting {
  title: string;
  /** Index into `demoNotes` of the day of the meeting. */
  dayIndex: number;
  notes: string;
  /** Spoken by alternating voices, then transcribed by the real engine. */
  turns: string[];
}

export const demoMeetings: DemoMeeting[] = [
  {
    title: 'Harbor planning',
    dayIndex: 15,
    notes: 'Planning for Harbor with Tomás Ferreira and Mei Tanaka.',
    turns: [
      'The main topic today is the scope of the first release.',
      'The gift cards would take three more weeks, and very few customers ask for them.',
      'Then we agreed to remove gift cards from the first release.',
      'Good. I will update the release plan by Friday.',
      'The second topic is testing. We still have no tests for the payment page.',
      'I will write the payment tests next week.',
    ],
  },
  {
    title: 'Lantern call with Northwind',
    dayIndex: 21,
    notes: 'Northwind crews need Lantern to work without a signal.',
    turns: [
      'Our crews lose their signal for about an hour on the long crossing.',
      'So the schedule has to work without a connection.',
      'Yes. We decided to start with the northern route.',
      'I will send you the list of ships tomorrow.',
    ],
  },
  {
    title: 'Harbor launch review',
    dayIndex: 27,
    notes: 'Ana Ruiz joined for the Harbor launch decision.',
    turns: [
      'Let us talk about the launch date. The beta has been stable for a week.',
      'The support team needs a few more days of training.',
      'Then we agreed to launch on the first Monday of next month.',
      'I will prepare the training guide by Thursday.',
      'The next topic is the budget. We have spent about seventy percent so far.',
      'We decided to keep the rest of the budget for support.',
      'I will write the customer email next week.',
    ],
  },
];
