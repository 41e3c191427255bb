import { useFormatters, useToday, useTranslation } from '@liasse/core';
import { Button, createThemedStyles, Heading, IconButton, Sheet, Stack } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

interface MonthSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** `YYYY-MM`. */
  value: string | null;
  /** `YYYY-MM`. Later months are disabled. */
  latestMonth: string;
  /** Called after `onClose`. */
  onSelect: (month: string) => void;
}

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

export function MonthSheet(props: MonthSheetProps): ReactElement {
  const { t } = useTranslation();
  const { visible, onClose, title } = props;
  return (
    <Sheet visible={visible} onClose={onClose} title={title} closeLabel={t('common.close')}>
      <MonthGrid {...props} />
    </Sheet>
  );
}

function MonthGrid({ value, latestMonth, onSelect, onClose }: MonthSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const [year, setYear] = useState(Number((value ?? today).slice(0, 4)));

  function selectMonth(month: string): void {
    onClose();
    onSelect(month);
  }

  return (
    <>
      <Stack direction="row" justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('documents.period.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Heading>{year}</Heading>
        <IconButton
          icon="chevron-right"
          label={t('documents.period.nextYear')}
          disabled={year >= Number(latestMonth.slice(0, 4))}
          onPress={() => setYear(year + 1)}
        />
      </Stack>
      <View style={styles.grid}>
        {MONTH_NUMBERS.map((monthNumber) => `${year}-${monthNumber}`).map((month) => (
          <Button
            key={month}
            variant={month === value ? 'primary' : 'secondary'}
            label={formatDate(month, 'month')}
            accessibilityLabel={formatDate(month, 'monthYear')}
            disabled={month > latestMonth}
            onPress={() => selectMonth(month)}
            style={styles.month}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  month: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 0 },
}));
