import type { Procedure } from '@liasse/api-client';
import { useTranslation, type CalendarDate } from '@liasse/core';
import {
  DEFAULT_DEADLINE_TIME,
  getLocalDate,
  getRequirementTitle,
  listRequirementsExpiringBy,
  toLocalInstant,
  useWordingContext,
} from '@liasse/features';
import { Button, Chip, ChipRow, Notice } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { DateField, TimeField } from '../../shared/dateFields';

const DEFAULT_APPOINTMENT_TIME = '09:00';

interface ScheduleFormProps {
  procedure: Procedure;
  /** Null removes the date. */
  onSave: (instant: string | null) => void;
}

export function DeadlineForm({ procedure, onSave }: ScheduleFormProps): ReactElement {
  const { t, today, formatDate, formatTime } = useWordingContext();
  const { deadlineAt, suggestedDeadlineAt } = procedure;
  const [date, setDate] = useState(deadlineAt && getLocalDate(deadlineAt));
  const suggestedDate = suggestedDeadlineAt && getLocalDate(suggestedDeadlineAt);

  return (
    <>
      <DateField
        label={t('procedures.schedule.date')}
        value={date}
        onChange={setDate}
        minimumDate={today}
      />
      {suggestedDate && suggestedDate >= today && (
        <ChipRow wrap>
          <Chip
            icon="mail"
            label={t('procedures.schedule.suggestion', {
              date: formatDate(suggestedDate, 'dayMonth'),
            })}
            selected={date === suggestedDate}
            selectionRole="radio"
            onPress={() => setDate(suggestedDate)}
          />
        </ChipRow>
      )}
      <FormButtons
        date={date}
        time={deadlineAt ? formatTime(deadlineAt) : DEFAULT_DEADLINE_TIME}
        removeLabel={deadlineAt && t('procedures.schedule.removeDeadline')}
        onSave={onSave}
      />
    </>
  );
}

export function AppointmentForm({ procedure, onSave }: ScheduleFormProps): ReactElement {
  const { t, today, formatTime } = useWordingContext();
  const { appointmentAt } = procedure;
  const [date, setDate] = useState(appointmentAt && getLocalDate(appointmentAt));
  const [time, setTime] = useState<string | null>(
    appointmentAt ? formatTime(appointmentAt) : DEFAULT_APPOINTMENT_TIME,
  );

  return (
    <>
      <DateField
        label={t('procedures.schedule.date')}
        value={date}
        onChange={setDate}
        minimumDate={today}
      />
      <TimeField label={t('procedures.schedule.time')} value={time} onChange={setTime} />
      {date && date >= today && <ValidityNotice procedure={procedure} date={date} />}
      <FormButtons
        date={date}
        time={time}
        removeLabel={appointmentAt && t('procedures.schedule.removeAppointment')}
        onSave={onSave}
      />
    </>
  );
}

function ValidityNotice(props: { procedure: Procedure; date: CalendarDate }): ReactElement | null {
  const { procedure, date } = props;
  const { t, formatDate } = useWordingContext();
  const expiringRequirements = listRequirementsExpiringBy(procedure, date);

  if (expiringRequirements.length > 0) {
    return (
      <Notice
        tone="warning"
        icon="clock-alert"
        title={t('procedures.schedule.tooOldTitle', { date: formatDate(date, 'long') })}
        message={expiringRequirements
          .map((requirement) => getRequirementTitle(requirement, t))
          .join('\n')}
      />
    );
  }
  if (procedure.matchedDocIds.length === 0) return null;
  return <Notice tone="success" message={t('procedures.schedule.allValid')} />;
}

interface FormButtonsProps extends Pick<ScheduleFormProps, 'onSave'> {
  date: CalendarDate | null;
  time: string | null;
  removeLabel: string | null;
}

function FormButtons({ date, time, removeLabel, onSave }: FormButtonsProps): ReactElement {
  const { t } = useTranslation();
  const instant = date && time && toLocalInstant(date, time);
  return (
    <>
      <Button label={t('common.save')} disabled={!instant} onPress={() => onSave(instant)} />
      {removeLabel && (
        <Button variant="destructiveText" label={removeLabel} onPress={() => onSave(null)} />
      )}
    </>
  );
}
