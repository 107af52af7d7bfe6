/** Markdown of thirty working days, oldest first. The last one is today's note. */
export const demoNotes: string[] = [
  `Kickoff for the Harbor project with Ana Ruiz and Tomás Ferreira. Our client at Northwind wants the new booking flow live before the spring season.

I need to write up the kickoff notes by Wednesday. Also have to ask Priya Nair for last year's usage numbers.`,
  `Quiet morning, mostly reading support tickets. Half of them are about changing a booking after paying.

- [ ] Summarise the top five complaints for Harbor
- [ ] Book a room for the design review`,
  `## Harbor
Priya Nair sent the numbers: 38% of people drop out at the passenger form. Mei Tanaka thinks it is the date of birth field.

Need to schedule three customer interviews next week.`,
  `Lunch with Jonas Weber from Fieldstone. They are open to a pilot if we can support invoices. I promised to send him our pricing by Friday.`,
  `Design review went well. Mei Tanaka showed two versions of the checkout, and everyone preferred the single page.

Must renew the Lumen Labs contract before the end of the month.`,
  `## This week
- Finish the Harbor scope
- Start planning Lantern

Tomás Ferreira is out on Thursday. I should move our one-to-one.`,
  `First customer interview. She books for six people and retypes every name, every time. Saved passengers would fix it.

Need to share the recording with Mei Tanaka.`,
  `Two more interviews, same story. Ana Ruiz agreed to add saved passengers to Harbor.

I have to update the roadmap tomorrow.`,
  `Long day of budget talk with Samuel Okafor. Lantern gets two engineers from next month.

Remember to send Samuel the hiring plan.`,
  `Wrote the Lantern brief: one place where ferry crews see the day's changes.

- [ ] Ask Ana Ruiz to read the Lantern brief
- [ ] Collect crew feedback from Northwind`,
  `Tomás Ferreira found that the payment provider times out under load. This blocks Harbor.

Need to escalate the timeout to Lumen Labs today, urgent.`,
  `Lumen Labs called back, and the fix ships this week. Relief.

Walked home along the river. I should book the dentist at some point, no rush.`,
  `## Harbor budget

| Item | Planned | Spent |
| --- | --- | --- |
| Design | 18,000 | 16,400 |
| Engineering | 64,000 | 41,200 |
| Research | 6,000 | 5,100 |

Need to review these figures with Samuel Okafor by Friday.`,
  `Interviewed Ingrid Holm for the Lantern team. Thoughtful, and she has worked on dispatch software before.

I need to write feedback on Ingrid today.`,
  `Demo for Northwind. Their operations lead loved the saved passengers, and asked about refunds.

Have to draft a refund policy for Harbor next week.`,
  `Planning with Tomás Ferreira and Mei Tanaka. We cut gift cards from the first release.

- [ ] Tell Ana Ruiz about the gift card decision
- [ ] Update the Harbor release plan`,
  `Jonas Weber wrote back. Fieldstone wants to start the pilot with twenty seats. Need to prepare the pilot agreement by Thursday.`,
  `Deep work on the refund policy. Priya Nair pointed out that weather cancellations need their own rule.

I'll send Priya the second draft tomorrow.`,
  `Ingrid Holm accepted the offer! She starts in two weeks.

Need to order a laptop for Ingrid and write her onboarding plan.`,
  `Retro. What went well: short design reviews. What did not: too many decisions made in chat.

I should start a decision log for Harbor.`,
  `Accessibility audit with Mei Tanaka. The date picker fails with a screen reader; the rest is in good shape.

Need to file the date picker bug today.`,
  `Call with Northwind about Lantern. Crews have no signal for an hour at a time, so it has to work offline.

Ask Tomás Ferreira for an offline estimate.`,
  `Fieldstone signed the pilot. Jonas Weber will introduce us to their finance team.

I need to set up the Fieldstone workspace by Friday.`,
  `Harbor beta went out to fifty customers. Drop-out at the passenger form fell to 12%.

Remember to thank Priya Nair for the dashboard.`,
  `Slow Friday feeling. Cleared the inbox and read the beta feedback. Two people asked for a wallet pass.

Look into wallet passes when there is time.`,
  `Ingrid Holm's first day. Walked her through Lantern and introduced her to Tomás Ferreira.

Need to share the research folder with Ingrid.`,
  `Quarterly review with Samuel Okafor. He wants one page on what Harbor changed for Northwind.

I have to write the Harbor summary for Samuel next week.`,
  `## Lantern
Ingrid Holm already has a prototype of the crew board. Mei Tanaka will test it on a real ferry.

Need to arrange the ferry visit with Northwind next Wednesday.`,
  `Beta is stable. Ana Ruiz wants a launch date that she can tell her board.

- [ ] Confirm the launch date with Tomás Ferreira today
- [ ] Draft the launch announcement next Thursday`,
  `## Harbor launch
Met Ana Ruiz about the launch. She is happy with the beta, and I need to send her the budget by Friday.

- [ ] Review the checkout copy with Mei Tanaka today
- [x] Share the beta results with Northwind

## Lantern
Must call Jonas Weber about the pilot tomorrow, urgent.

⏰ 17:30 — pick up the prints`,
];
