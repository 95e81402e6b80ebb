import type { Action, AnswerValue, Question, Subject, User } from '@site-audit/core';

export type Person = Pick<User, 'displayName' | 'email'>;

/** Read only when the e-mail is made, and free to fail: the e-mail then goes without that image. */
export type ImageSource = () => Promise<Buffer>;

/** All that an assignment e-mail tells. */
export interface Assignment {
  /** Unique to this action across organisations and servers, and the same on every try. */
  messageId: string;
  action: Pick<Action, 'id' | 'title' | 'description' | 'priority' | 'dueDate'>;
  raisedAt: Date;
  organisation: { name: string; primaryColor: string; logo: ImageSource | null };
  assignee: Person;
  auditor: Person;
  subject: Pick<Subject, 'type' | 'name' | 'reference'>;
  templateName: string;
  finding: { question: Question; value: AnswerValue } | null;
  /** Of the linked question. */
  photos: { caption: string; source: ImageSource }[];
  /** The action's page in the web service. */
  link: string | null;
}
