import {useWording} from '../../components/wording';
import {localDate} from '../../domain/calendar';
import {defaultSchedule} from '../../domain/periods';
import {useServices} from '../../services/ServicesContext';
import {useSettings} from '../../store/hooks';

export function usePeriodRules() {
  const {region} = useWording().locale;
  const {paySchedule} = useSettings();
  const {clock} = useServices();
  return {
    region,
    schedule: paySchedule ?? defaultSchedule(localDate(clock.now()), region),
    isChosen: paySchedule !== undefined,
  };
}
