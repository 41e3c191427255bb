import { usePlatform } from '@liasse/core';
import {
  capitalizeText,
  describeTaskSnooze,
  formatTaskInstant,
  getMorningTime,
  getSnoozePresets,
  useTaskWordingContext,
} from '@liasse/features';
import type { ListedTask, SnoozePreset } from '@liasse/features';
import { MenuSheet, type IconName } from '@liasse/ui';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactElement } from 'react';
import { DateTimeSheet } from '../shared/DateTimeSheet';
import { useTaskActions } from './useTaskActions';

const PRESET_ICONS = {
  oneHour: 'clock',
  tomorrow: 'sun',
  threeDays: 'calendar-clock',
  nextWeek: 'skip-forward',
} satisfies Record<SnoozePreset['key'], IconName>;

interface SnoozeSheet {
  /** Render it in the screen. */
  snoozeSheet: ReactElement;
  openSnoozeSheet: (task: ListedTask) => void;
}

export function useSnoozeSheet(): SnoozeSheet {
  const { clock } = usePlatform();
  const [request, setRequest] = useState<SnoozeRequest>();
  const [step, setStep] = useState<SnoozeStep>('closed');

  return {
    snoozeSheet: <>{request && <SnoozeSteps {...request} step={step} onStep={setStep} />}</>,
    openSnoozeSheet(task) {
      setRequest({ task, currentTime: clock.getTime() });
      setStep('presets');
    },
  };
}

type SnoozeStep = 'closed' | 'presets' | 'date';

interface SnoozeRequest {
  task: ListedTask;
  currentTime: number;
}

interface SnoozeStepsProps extends SnoozeRequest {
  step: SnoozeStep;
  onStep: (step: SnoozeStep) => void;
}

function SnoozeSteps({ task, currentTime, step, onStep }: SnoozeStepsProps): ReactElement {
  const context = { ...useTaskWordingContext(), currentTime };
  const { t } = context;
  const { snoozeTask } = useTaskActions();
  const tomorrow = startOfDay(addDays(currentTime, 1));

  return (
    <>
      <MenuSheet
        visible={step === 'presets'}
        onClose={() => onStep('closed')}
        closeLabel={t('common.close')}
        title={t('reminders.snooze.title')}
        subtitle={task.dueAt ? `${task.title}\n${t('reminders.snooze.dateUnchanged')}` : task.title}
        items={[
          ...getSnoozePresets(task, currentTime).map(({ key, time }) => ({
            icon: PRESET_ICONS[key],
            label: t(`reminders.snooze.${key}`),
            description: capitalizeText(formatTaskInstant(time, context)),
            onPress: () => snoozeTask(task, time),
          })),
          {
            icon: 'calendar',
            label: t('reminders.snooze.chooseDate'),
            onPress: () => onStep('date'),
          },
          describeTaskSnooze(task, context) !== null && {
            icon: 'undo-2',
            label: t('reminders.snooze.end'),
            onPress: () => snoozeTask(task, null),
          },
        ]}
      />
      <DateTimeSheet
        visible={step === 'date'}
        onClose={() => onStep('closed')}
        title={t('reminders.snooze.title')}
        mode="date"
        value={tomorrow}
        minimumDate={tomorrow}
        onConfirm={(date) => snoozeTask(task, getMorningTime(date))}
      />
    </>
  );
}
