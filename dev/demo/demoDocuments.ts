/** `dayIndex` is an index into `demoNotes`. */
export const demoDocuments = [
  {
    title: 'Fieldstone pilot terms',
    dayIndex: 17,
    text: `The pilot covers twenty seats for three months, invoiced monthly. Jonas Weber is the contact at Fieldstone.

Either side can end the pilot with two weeks of notice.`,
  },
  {
    title: 'Crew feedback',
    dayIndex: 26,
    text: `Collected by Ingrid Holm for Lantern.

Schedule changes reach the deck by radio and get lost at shift change. Crews want large type, and a screen that works with gloves.`,
  },
];
