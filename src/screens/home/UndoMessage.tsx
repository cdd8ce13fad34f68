import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import {undo} from '../../store/editing';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

const UndoMessage = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const deed = useAppSelector(state => state.undo?.deed);
  return deed ? (
    <Banner icon="check" text={t(`deeds.${deed}`)}>
      <Button
        look="plain"
        icon="undo"
        label={t('common.undo')}
        onPress={() => dispatch(undo())}
      />
    </Banner>
  ) : null;
};

export default memo(UndoMessage);
