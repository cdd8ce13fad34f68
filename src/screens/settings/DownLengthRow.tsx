import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/Button';
import {RowPanel} from '../../components/RowGroup';
import TextField from '../../components/TextField';
import {DOWN_MINUTES} from '../../domain/limits';
import {settingsSchema} from '../../domain/schemas';

const STEP = 5;

const readMinutes = (text: string) =>
  settingsSchema.shape.defaultDownMinutes.safeParse(Number(text)).data;

const DownLengthRow = ({
  minutes,
  onChange,
}: {
  minutes: number;
  onChange(minutes: number): void;
}) => {
  const {t} = useTranslation();
  const {min, max} = DOWN_MINUTES;
  const [typing, setTyping] = useState<{text: string; before: number}>();

  // "121" passes through "12" on its way, so a refused length puts the earlier one back.
  const handleType = (text: string) => {
    const before = typing?.before ?? minutes;
    setTyping({text, before});
    onChange(readMinutes(text) ?? before);
  };

  const handleStep = (by: number) => {
    setTyping(undefined);
    onChange(Math.min(max, Math.max(min, minutes + by)));
  };

  const isRefused = typing && !readMinutes(typing.text);
  return (
    <RowPanel>
      <TextField
        label={t('settings.downLength')}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={4}
        value={typing?.text ?? String(minutes)}
        onChangeText={handleType}
        onBlur={() => !isRefused && setTyping(undefined)}
        error={
          isRefused ? t('settings.downLengthRange', {min, max}) : undefined
        }>
        <IconButton
          icon="minus-circle-outline"
          label={t('settings.shorter')}
          disabled={minutes <= min}
          onPress={() => handleStep(-STEP)}
        />
        <IconButton
          icon="plus-circle-outline"
          label={t('settings.longer')}
          disabled={minutes >= max}
          onPress={() => handleStep(STEP)}
        />
      </TextField>
    </RowPanel>
  );
};

export default DownLengthRow;
