import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Chips from '../../components/Chips';
import {useWording} from '../../components/wording';
import type {Month} from '../../types/records';

interface MonthChooserProps {
  /** Newest first. */
  months: Month[];
  selected: Month | undefined;
  onSelect(month: Month): void;
}

const yearOf = (month: Month) => month.slice(0, 4);

const MonthChooser = ({
  months,
  selected = months[0],
  onSelect,
}: MonthChooserProps) => {
  const {t} = useTranslation();
  const words = useWording();
  const [year, setYear] = useState(selected && yearOf(selected));
  return (
    <>
      <Chips
        suggests
        label={t('periods.year')}
        options={[...new Set(months.map(yearOf))].map(value => ({
          value,
          label: value,
        }))}
        selected={year}
        onSelect={setYear}
      />
      <Chips
        label={t('periods.month')}
        options={months
          .filter(month => yearOf(month) === year)
          .reverse()
          .map(value => ({value, label: words.shortMonth(value)}))}
        selected={selected}
        onSelect={onSelect}
      />
    </>
  );
};

export default MonthChooser;
