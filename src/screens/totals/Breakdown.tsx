import FigureLine from '../../components/FigureLine';
import {Box} from '../../components/gluestack';
import type {Totals} from '../../domain/totals';
import {breakdownOf} from './statement';
import {useVoice} from './useVoice';

const Breakdown = ({totals}: {totals: Totals}) => {
  const voice = useVoice();
  return (
    <>
      <Box height={1} backgroundColor="$line" />
      <FigureLine
        label={voice.t('totals.days')}
        value={voice.words.count(totals.days)}
      />
      {breakdownOf(totals, voice).map((line, index) => (
        <FigureLine key={index} {...line} />
      ))}
    </>
  );
};

export default Breakdown;
