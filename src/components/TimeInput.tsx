import {useTranslation} from 'react-i18next';
import {withEnd} from '../domain/periods';
import {useServices} from '../services/ServicesContext';
import {useTheme} from '../theme/ThemeContext';
import type {DateRange} from '../types/records';
import type {DateTimeFieldProps} from '../types/services';
import {Field} from './TextField';
import {useWording} from './wording';

type TimeInputProps = Pick<
  DateTimeFieldProps,
  'label' | 'value' | 'onChange'
> & {
  mode?: DateTimeFieldProps['mode'];
  error?: string;
};

const TimeInput = ({mode = 'datetime', error, ...field}: TimeInputProps) => {
  const {DateTimeField} = useServices();
  const {colors, scheme} = useTheme();
  const words = useWording();
  const date = words.fullDate(field.value.slice(0, 10));
  return (
    <Field label={field.label} error={error}>
      <DateTimeField
        {...field}
        mode={mode}
        valueText={
          mode === 'date' ? date : `${date}, ${words.time(field.value)}`
        }
        uses24Hours={words.uses24Hours}
        look={{
          scheme,
          text: colors.text,
          background: colors.page,
          border: error ? colors.danger : colors.outline,
          accent: colors.primary,
        }}
      />
    </Field>
  );
};

export const RangeInputs = ({
  range,
  onChange,
}: {
  range: DateRange;
  onChange(range: DateRange): void;
}) => {
  const {t} = useTranslation();
  return (['from', 'to'] as const).map(end => (
    <TimeInput
      key={end}
      mode="date"
      label={t(`fields.${end}`)}
      value={range[end]}
      onChange={date => onChange(withEnd(range, end, date))}
    />
  ));
};

export default TimeInput;
