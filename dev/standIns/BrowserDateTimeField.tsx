import {useState} from 'react';
import type {DateTimeFieldProps} from '../../src/types/services';

const BOX = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 48,
  padding: '0 12px',
  borderRadius: 8,
  font: '16px -apple-system, "Segoe UI", Roboto, sans-serif',
} as const;

const BrowserDateTimeField = ({
  label,
  mode,
  value,
  onChange,
  look,
}: DateTimeFieldProps) => {
  // Unlike a phone's picker, an input passes through half-typed values.
  const [halfTyped, setHalfTyped] = useState<string>();
  const time = mode === 'date' ? '' : 'T00:00';
  const style = {
    ...BOX,
    color: look.text,
    background: look.background,
    border: `1px solid ${look.border}`,
    colorScheme: look.scheme,
  };
  return (
    <input
      aria-label={label}
      type={mode === 'date' ? 'date' : 'datetime-local'}
      min={`1900-01-01${time}`}
      max={`2999-12-31${time}`}
      required
      value={halfTyped ?? value}
      onBlur={() => setHalfTyped(undefined)}
      onChange={({target}) => {
        setHalfTyped(target.validity.valid ? undefined : target.value);
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
      style={style}
    />
  );
};

export default BrowserDateTimeField;
