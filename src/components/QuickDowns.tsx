import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {typeOf} from '../domain/activity';
import {activityIcons} from '../theme/activityIcons';
import type {Activity} from '../types/records';
import Button from './Button';
import {layout} from './layout';
import {dotted} from './wording';

interface QuickDownsProps {
  still: Activity | null;
  next: Activity | null;
  disabled: boolean;
  idPrefix?: string;
  onStill(): void;
  onNext(): void;
}

/** The two downs that take one tap, each naming the table that it will log. */
const QuickDowns = ({
  still,
  next,
  disabled,
  idPrefix,
  onStill,
  onNext,
}: QuickDownsProps) => {
  const {t} = useTranslation();
  const nextType = next ? typeOf(next) : 'table';
  return (
    <View style={layout.pair}>
      <Button
        live
        testID={idPrefix && `${idPrefix}-still`}
        tone="still"
        icon={activityIcons.still}
        label={dotted(t('types.still'), still?.tableLabel)}
        disabled={disabled || !still}
        onPress={onStill}
      />
      <Button
        live
        testID={idPrefix && `${idPrefix}-next`}
        tone={nextType}
        icon={activityIcons[nextType]}
        label={dotted(t('home.next'), next?.tableLabel)}
        disabled={disabled}
        onPress={onNext}
      />
    </View>
  );
};

export default QuickDowns;
