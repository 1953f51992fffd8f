import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/controls/SelectField';
import { OptionSheet } from '@/components/sheet/OptionSheet';
import { type FinishCounts, getFinishCount, listPeriodCounts } from '@mitacho/core/stats/history';
import { type CalendarPeriod, convertPeriod, getIndexRange, getPeriodKey } from '@mitacho/core/stats/period';

import { useStatsFormatters } from '../../hooks/useStatsFormatters';

interface DayFieldProps {
  /** A month or a day. */
  period: CalendarPeriod;
  finishCounts: FinishCounts;
  onChange: (period: CalendarPeriod) => void;
}

/** Offers every filled heat map cell of one month as a labelled control of full size. */
export function DayField({ period, finishCounts, onChange }: DayFieldProps) {
  const { t } = useTranslation();
  const { describeValue, formatPeriod } = useStatsFormatters();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const month = convertPeriod(period, 'month');
  const days = listPeriodCounts(finishCounts, 'day', getIndexRange(month, 'day')).filter(
    ({ count }) => count > 0,
  );
  const choices = [month, ...days.map((day) => day.period)];
  const formatChoice = (choice: CalendarPeriod) =>
    choice.unit === 'month' ? t('stats.titles.wholeMonth') : formatPeriod(choice);
  return (
    <>
      <SelectField
        label={t('stats.titles.day')}
        value={formatChoice(period)}
        isActive={period.unit === 'day'}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={formatPeriod(month)}
          options={choices.map((choice) => ({
            value: getPeriodKey(choice),
            label: formatChoice(choice),
            description: describeValue(getFinishCount(finishCounts, choice), 'titles'),
          }))}
          value={getPeriodKey(period)}
          onSelect={(key) => onChange(choices.find((choice) => getPeriodKey(choice) === key) ?? month)}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}
