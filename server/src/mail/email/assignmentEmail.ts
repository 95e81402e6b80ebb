import { oneLine } from '../plainText';
import type { Mailbox, MailMessage } from '../transport';
import type { Assignment, Person } from './assignment';
import { assignmentHtml } from './assignmentHtml';
import { calendarFile } from './calendar';
import { prepareImages } from './images';
import { plainTextBody, subjectLine } from './wording';

const mailbox = ({ displayName, email }: Person): Mailbox => ({ name: oneLine(displayName), address: email });

export async function assignmentEmail(assignment: Assignment): Promise<MailMessage> {
  const images = await prepareImages(assignment);
  const inline = [images.logo, ...images.photos].flatMap((image) => image?.attachment ?? []);
  return {
    id: assignment.messageId,
    senderName: oneLine(assignment.organisation.name),
    to: mailbox(assignment.assignee),
    replyTo: mailbox(assignment.auditor),
    subject: subjectLine(assignment),
    text: plainTextBody(assignment, images),
    html: assignmentHtml(assignment, images),
    attachments: [...inline, calendarFile(assignment)],
  };
}
