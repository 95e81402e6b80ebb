import { expect, type Locator, type Page } from '@playwright/test';

export interface ActionEntries {
  title?: string;
  description?: string;
  priority?: 'Low' | 'Medium' | 'High';
  /** `YYYY-MM-DD`. */
  dueDate?: string;
  /** A name or an e-mail address. */
  assignee?: string;
}

export class ActionFormPage {
  readonly form: Locator;
  readonly title: Locator;
  readonly description: Locator;
  readonly dueDate: Locator;
  readonly linkedQuestion: Locator;
  readonly assignee: Locator;
  readonly suggestions: Locator;
  readonly saveState: Locator;

  constructor(private readonly page: Page) {
    this.form = page.getByTestId('action-form');
    this.title = this.form.getByRole('textbox', { name: 'Title' });
    this.description = this.form.getByRole('textbox', { name: 'Description' });
    this.dueDate = this.form.getByLabel('Due date');
    this.linkedQuestion = this.form.getByRole('button', { name: /^Linked question:/ });
    this.assignee = this.form.getByRole('button', { name: /^Assignee:/ });
    this.suggestions = this.form.getByRole('group', { name: 'Suggested people' }).getByRole('button');
    this.saveState = this.form.getByTestId('save-state');
  }

  button(name: string) {
    return this.form.getByRole('button', { name, exact: true });
  }

  async fill({ title, description, priority, dueDate, assignee }: ActionEntries) {
    if (title !== undefined) await this.title.fill(title);
    if (description !== undefined) await this.description.fill(description);
    if (priority) await this.form.getByRole('radio', { name: priority }).click();
    if (dueDate !== undefined) await this.dueDate.fill(dueDate);
    if (assignee) await this.pick(this.assignee, 'Assignee', assignee);
  }

  linkTo(questionWords: string) {
    return this.pick(this.linkedQuestion, 'Linked question', questionWords);
  }

  /** Fills in what is given, saves, and waits for the form to close. */
  async save(entries: ActionEntries = {}) {
    await this.fill(entries);
    await this.button('Save').click();
    await expect(this.form).toBeHidden();
  }

  private async pick(field: Locator, name: string, search: string) {
    await field.click();
    const picker = this.page.getByRole('dialog', { name });
    await picker.getByLabel(/^Search/).fill(search);
    await picker.getByRole('radio').first().click();
    await expect(picker).toBeHidden();
  }
}
