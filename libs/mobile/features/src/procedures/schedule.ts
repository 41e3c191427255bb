import type { Procedure, ProcedureRequirement } from '@liasse/api-client';
import { parseCalendarDate, type CalendarDate } from '@liasse/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { capitalizeText, formatShortDate, getLocalDate, joinDetails } from './wording';
import type { StatusTone, WordingContext } from './wording';

const URGENT_DAY_COUNT = 7;

export const DEFAULT_DEADLINE_TIME = '18:00';

export interface ScheduleModel {
  /** Starts in lower case, to follow a procedure's label. */
  label: string;
  tone: StatusTone;
}

export function describeDeadline(deadlineAt: string, context: WordingContext): ScheduleModel {
  const dayCount = differenceInCalendarDays(
    parseCalendarDate(getLocalDate(deadlineAt)),
    parseCalendarDate(context.today),
  );
  const date = formatShortDate(deadlineAt, context);
  if (dayCount < 0) {
    return { label: context.t('procedures.list.overdue', { date }), tone: 'error' };
  }
  return {
    label: context.t('procedures.list.due', { date }),
    tone: dayCount <= URGENT_DAY_COUNT ? 'warning' : 'primary',
  };
}

export function describeAppointment(appointmentAt: string, context: WordingContext): ScheduleModel {
  const date = `${formatShortDate(appointmentAt, context)}, ${context.formatTime(appointmentAt)}`;
  return {
    label: context.t('procedures.list.appointment', { date }),
    tone: getLocalDate(appointmentAt) < context.today ? 'neutral' : 'primary',
  };
}

/** The label, then the date that matters most: "Rue Oberkampf · due 14 Jan". */
export function describeProcedure(procedure: Procedure, context: WordingContext): string {
  const schedule = describeSchedule(procedure, context);
  return joinDetails([procedure.label, procedure.label ? schedule : capitalizeText(schedule)]);
}

function describeSchedule(procedure: Procedure, context: WordingContext): string {
  const { state, closedAt, deadlineAt, appointmentAt, createdAt } = procedure;
  const { t, today } = context;
  if (state === 'closed') {
    return t('procedures.list.closedOn', { date: formatShortDate(closedAt ?? today, context) });
  }
  const isAppointmentNext =
    appointmentAt &&
    getLocalDate(appointmentAt) >= today &&
    (!deadlineAt || Date.parse(appointmentAt) < Date.parse(deadlineAt));
  if (isAppointmentNext) return describeAppointment(appointmentAt, context).label;
  if (deadlineAt) return describeDeadline(deadlineAt, context).label;
  return t('procedures.list.started', { date: formatShortDate(createdAt, context) });
}

/** The requirements whose document counts today but will not on `date`. */
export function listRequirementsExpiringBy(
  { requirements }: Procedure,
  date: CalendarDate,
): ProcedureRequirement[] {
  return requirements.filter(
    ({ docIds, isTooOldAtAppointment, validUntil }) =>
      (docIds.length > 0 || isTooOldAtAppointment) && validUntil !== null && validUntil < date,
  );
}

/** `time` is `HH:mm` in the phone's time zone. */
export function toLocalInstant(date: CalendarDate, time: string): string {
  return new Date(`${date}T${time}:00`).toISOString();
}
