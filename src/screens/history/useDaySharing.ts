import {useTranslation} from 'react-i18next';
import {useAsk} from '../../components/dialogs';
import type {CalendarDate} from '../../types/records';
import {useExporting} from '../backup/useExporting';

export function useDaySharing(date: CalendarDate) {
  const {t} = useTranslation();
  const ask = useAsk();
  const exporting = useExporting();
  return async () => {
    const form = await ask<'statement' | 'json'>({
      title: t('day.share'),
      choices: [
        {
          label: t('day.shareText'),
          icon: 'message-text-outline',
          answer: 'statement',
        },
        {
          label: t('day.shareJson'),
          icon: 'code-json',
          look: 'outline',
          answer: 'json',
        },
      ],
    });
    if (form) {
      await exporting[form]({from: date, to: date});
    }
  };
}
