import type { Procedure, ProcedureUpdate } from '@liasse/api-client';
import {
  capitalizeText,
  describeAppointment,
  describeDeadline,
  useEditProcedure,
  useWordingContext,
} from '@liasse/features';
import { Chip, ChipRow, Sheet } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { AppointmentForm, DeadlineForm } from './scheduleForms';

export function ScheduleChips({ procedure }: { procedure: Procedure }): ReactElement {
  const context = useWordingContext();
  const { t } = context;
  const editProcedure = useEditProcedure();
  const [openSheet, setOpenSheet] = useState<'deadline' | 'appointment'>();
  const { deadlineAt, appointmentAt } = procedure;
  const deadline = deadlineAt ? describeDeadline(deadlineAt, context) : undefined;
  const appointment = appointmentAt ? describeAppointment(appointmentAt, context) : undefined;

  function saveChanges(changes: ProcedureUpdate): void {
    setOpenSheet(undefined);
    editProcedure(procedure, { type: 'update', changes });
  }

  return (
    <ChipRow wrap>
      <Chip
        icon={deadline ? 'calendar' : 'plus'}
        tone={deadline?.tone}
        label={deadline ? capitalizeText(deadline.label) : t('procedures.schedule.deadline')}
        accessibilityLabel={deadline ? undefined : t('procedures.schedule.addDeadline')}
        onPress={() => setOpenSheet('deadline')}
      />
      <Chip
        icon={appointment ? 'calendar-clock' : 'plus'}
        tone={appointment?.tone}
        label={
          appointment ? capitalizeText(appointment.label) : t('procedures.schedule.appointment')
        }
        accessibilityLabel={appointment ? undefined : t('procedures.schedule.addAppointment')}
        onPress={() => setOpenSheet('appointment')}
      />
      <Sheet
        visible={openSheet !== undefined}
        onClose={() => setOpenSheet(undefined)}
        closeLabel={t('common.close')}
        title={t(`procedures.schedule.${openSheet ?? 'deadline'}`)}
        subtitle={t(`procedures.schedule.${openSheet ?? 'deadline'}Hint`)}
      >
        {openSheet === 'deadline' ? (
          <DeadlineForm
            procedure={procedure}
            onSave={(instant) => saveChanges({ deadlineAt: instant })}
          />
        ) : (
          <AppointmentForm
            procedure={procedure}
            onSave={(instant) => saveChanges({ appointmentAt: instant })}
          />
        )}
      </Sheet>
    </ChipRow>
  );
}
