import { ICalCalendar, ICalCalendarMethod, ICalEventTransparency } from 'ical-generator';

import { oneLine } from '../plainText';
import type { MailAttachment } from '../transport';
import type { Assignment } from './assignment';
import { actionSummary } from './wording';

/** An all-day event, which falls on the same day in every zone. Most calendars ignore a to-do. */
export function calendarFile(assignment: Assignment): MailAttachment {
  const { messageId, action, raisedAt, subject, link } = assignment;
  const calendar = new ICalCalendar({ prodId: '//Site Audit//Actions//EN', method: ICalCalendarMethod.PUBLISH });
  calendar.createEvent({
    id: messageId,
    stamp: raisedAt,
    // The library writes the day that this instant has in UTC. With no end, the event lasts that one day.
    start: new Date(`${action.dueDate}T00:00:00Z`),
    allDay: true,
    transparency: ICalEventTransparency.TRANSPARENT,
    summary: `Due: ${oneLine(action.title)}`,
    location: oneLine(subject.name),
    description: actionSummary(assignment),
    url: link,
  });
  return {
    filename: 'action.ics',
    contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
    content: Buffer.from(`${calendar.toString()}\r\n`),
  };
}

/** The day back from `calendarFile`, as `YYYY-MM-DD`. */
export function dueDateInCalendar(calendar: string): string | null {
  return /^DTSTART;VALUE=DATE:(\d{4})(\d{2})(\d{2})/m.exec(calendar)?.slice(1).join('-') ?? null;
}
