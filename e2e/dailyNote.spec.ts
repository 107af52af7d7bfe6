import dayjs from 'dayjs';
import {
  addDays,
  expect,
  getButton,
  getToday,
  openDestination,
  signIn,
  test,
} from './support';
import {
  createCheckboxTask,
  expectSavedText,
  fetchNoteHtml,
  getEditor,
  processNote,
  typeInNote,
} from './support/note';

const FRIDAY = 5;

const LINKING_CASES = [
  {
    title: 'a person, a project and a task due on Friday',
    text: 'Met Ana Ruiz about the Harbor project, need to send her the budget by Friday',
    person: 'Ana Ruiz',
    project: 'Harbor',
    task: 'Send budget to Ana Ruiz',
    dayCount: (FRIDAY - dayjs().day() + 7) % 7,
  },
  {
    title: 'other names and wording',
    text: 'Long call with Tomasz Okafor on project Juniper. I have to email him the contract tomorrow.',
    person: 'Tomasz Okafor',
    project: 'Juniper',
    task: 'Email contract to Tomasz Okafor',
    dayCount: 1,
  },
];

for (const { title, text, person, project, task, dayCount } of LINKING_CASES) {
  test(`Entity linking: ${title}`, async ({ page, account }) => {
    await signIn(page, account);
    await typeInNote(page, text);

    await processNote(page);

    await expect(getEditor(page).getByRole('link')).toHaveText([
      person,
      project,
    ]);
    await expect(
      page.getByRole('region', { name: 'From this note' }),
    ).toContainText(task);
    const { tasks, entities } = await account.getChanges();
    expect(tasks).toMatchObject([
      {
        title: task,
        dueDate: addDays(getToday(), dayCount),
        sourceType: 'note',
        sourceId: account.getNoteId(getToday()),
      },
    ]);
    expect(
      Object.fromEntries(entities.map(({ name, kind }) => [name, kind])),
    ).toEqual({
      [person]: 'person',
      [project]: 'project',
    });

    await openDestination(page, 'Atlas');
    await expect(page.getByRole('button', { name: person })).toBeVisible();
    await expect(page.getByRole('button', { name: project })).toBeVisible();
    await openDestination(page, 'Tasks');
    await expect(
      page.getByRole('button', { name: task }).first(),
    ).toBeVisible();
  });
}

test('Autocomplete: "Har" offers Harbor, and selecting it inserts a link', async ({
  page,
  account,
}) => {
  const harbor = await account.createEntity('project', 'Harbor');
  await signIn(page, account);
  await typeInNote(page, 'Reviewed Har');

  await getButton(
    page.getByRole('group', { name: 'Suggestions' }),
    'Harbor',
  ).click();
  await expect(getEditor(page).getByRole('link')).toHaveText('Harbor');
  await page.keyboard.type('today');

  await expectSavedText(account, 'Reviewed Harbor today');
  expect(await fetchNoteHtml(account)).toContain(
    `data-entity-id="${harbor.id}"`,
  );
  await getEditor(page).getByRole('link').click();
  await expect(
    page.getByRole('heading', { name: 'Harbor' }).first(),
  ).toBeVisible();
});

test('Enter after a capitalised word stays a new line, and @ creates an entity', async ({
  page,
  account,
}) => {
  await account.createEntity('project', 'Harbor');
  await signIn(page, account);
  await typeInNote(page, 'Har');
  await expect(getButton(page, 'Harbor')).toBeVisible();

  await page.keyboard.type('\nwith @Nia Cole');
  await getButton(page, 'New person: Nia Cole').click();

  await expectSavedText(account, 'Har\nwith Nia Cole');
  expect((await account.getChanges()).entities).toContainEqual(
    expect.objectContaining({ name: 'Nia Cole', kind: 'person' }),
  );
});

test('a hardware keyboard selects, creates and dismisses suggestions', async ({
  page,
  account,
}) => {
  await account.createEntity('project', 'Harbor');
  await account.createEntity('person', 'Nia Cole');
  await signIn(page, account);
  const suggestions = page.getByRole('group', { name: 'Suggestions' });
  const highlighted = suggestions.getByTestId('highlighted-suggestion');

  await typeInNote(page, '@Harbor');
  await expect(suggestions).toHaveText(/Harbor$/);
  await expect(highlighted).toBeVisible();
  await page.keyboard.type('\nby @Nia');
  await expect(getButton(page, 'New person: Nia')).toBeVisible();
  await expect(highlighted).toContainText('Nia Cole');
  await page.keyboard.press('ArrowDown');
  await expect(highlighted).toContainText('New person');
  await page.keyboard.press('Tab');
  await page.keyboard.type(', @Harbor');
  await expect(suggestions).toHaveText(/Harbor$/);
  await expect(highlighted).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(suggestions).toBeHidden();
  await expectSavedText(account, 'Harbor by Nia, @Harbor');
  await expect(getEditor(page).getByRole('link')).toHaveText(['Harbor', 'Nia']);
});

test('the first-run example gives a task and an underline that opens its page', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await expect(getEditor(page)).toHaveAttribute('aria-placeholder', /Try: /);
  const placeholder = await getEditor(page).getAttribute('aria-placeholder');
  await typeInNote(page, placeholder?.split('Try: ')[1] ?? '');
  await processNote(page);

  await expect(page.getByText('Send slides to Priya Shah')).toBeVisible();
  await getEditor(page).getByRole('link', { name: 'Orchid' }).click();

  await expect(
    page.getByRole('heading', { name: 'Orchid' }).first(),
  ).toBeVisible();
});

test('a checkbox and its task stay in step both ways', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  const { noteCheckbox, taskCheckbox } = await createCheckboxTask(page);

  await noteCheckbox.click();
  await expect(taskCheckbox).toBeChecked();

  await taskCheckbox.click();
  await expect(noteCheckbox).not.toBeChecked();
});

test('Process waits for a connection, then finishes', async ({
  page,
  context,
  account,
}) => {
  await signIn(page, account);
  await context.setOffline(true);
  await typeInNote(page, 'Need to renew the passport');

  await getButton(page, 'Process').click();
  await expect(getButton(page, 'Waiting for connection')).toBeVisible();
  await context.setOffline(false);

  await expect(getButton(page, 'Processed')).toBeVisible();
});

test('leaving a day saves it at once, and each day keeps its own text', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await typeInNote(page, 'today');

  await getButton(page, 'Previous day').click();
  await expect(getEditor(page)).toHaveText('');
  await typeInNote(page, 'yesterday');
  await getButton(page, 'Back to today').click();

  await expect(getEditor(page)).toHaveText('today');
  await expectSavedText(account, 'today');
  await expectSavedText(account, 'yesterday', addDays(getToday(), -1));
});

test("a task's origin opens a long note at its line", async ({
  page,
  account,
}) => {
  const filler = '<p>Nothing here.</p>'.repeat(60);
  await account.saveNote(
    getToday(),
    `${filler}<p>Need to renew the lease</p>${filler}`,
  );
  await account.processNote(getToday());
  await signIn(page, account);

  await page.getByRole('button', { name: /^Renew (the )?lease/ }).click();
  await page.getByRole('button', { name: /Daily note/ }).click();

  await expect(
    getEditor(page).getByText('Need to renew the lease'),
  ).toBeInViewport();
});
