export interface DemoMeeting {
  title: string;
  /** Index into `demoNotes` of the day of the meeting. */
  dayIndex: number;
  hour: number;
  notes: string;
  /** Spoken by alternating voices, then transcribed by the real engine. */
  turns: string[];
}

export const demoMeetings: DemoMeeting[] = [
  {
    title: 'Checkout design review',
    dayIndex: 4,
    hour: 10,
    notes: 'Mei Tanaka presented two versions of the Harbor checkout.',
    turns: [
      'Let us start with the checkout page.',
      'Customers finished the single page version twice as fast.',
      'Then we agreed to build the single page checkout.',
      'The next topic is the passenger form.',
      'Many customers give up at the date of birth.',
      'We decided to ask for the date of birth only for children.',
      'I will update the design by Thursday.',
    ],
  },
  {
    title: 'Harbor planning',
    dayIndex: 15,
    hour: 14,
    notes: 'Planning for Harbor with Tomás Ferreira and Mei Tanaka.',
    turns: [
      'Let us start with the first release.',
      'Gift cards would take three more weeks, and very few customers ask for them.',
      'Then we agreed to remove gift cards from the first release.',
      'I will update the release plan by Friday.',
      'The next topic is the payment page.',
      'The payment page still has no tests, and it failed twice last week.',
      'I will write the payment tests next week.',
    ],
  },
  {
    title: 'Lantern call with Northwind',
    dayIndex: 21,
    hour: 11,
    notes: 'Northwind crews need Lantern to work without a signal.',
    turns: [
      'Let us start with the network coverage.',
      'The boats lose their signal for about an hour on the long crossing.',
      'Then we agreed to make the schedule work without a connection.',
      'The next topic is the field trial.',
      'The longest crossing has the most delays.',
      'We decided to start the trial with two boats.',
      'I will send the list of boats by Friday.',
    ],
  },
  {
    title: 'Fieldstone pilot kickoff',
    dayIndex: 25,
    hour: 15,
    notes: 'Jonas Weber brought two people from finance at Fieldstone.',
    turns: [
      'Let us start with the billing process.',
      'The finance team needs one invoice for the whole company.',
      'Then we agreed to send one invoice every month.',
      'The next topic is the training session.',
      'The whole team wants a training session before the first day.',
      'I will schedule a training session next week.',
    ],
  },
  {
    title: 'Harbor launch review',
    dayIndex: 28,
    hour: 14,
    notes: 'Ana Ruiz joined for the Harbor launch decision.',
    turns: [
      'Let us start with the booking page.',
      'The new booking page has been stable for a whole week.',
      'That is good news.',
      'Then we agreed to launch at the start of next month.',
      'I will prepare the training guide by Thursday.',
      'The next topic is the budget.',
      'We have spent about two thirds of the budget so far.',
      'We decided to keep the rest of the budget for support.',
      'I will write to our customers by Wednesday.',
    ],
  },
];
