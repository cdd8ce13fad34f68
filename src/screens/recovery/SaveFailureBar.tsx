import {useMemo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import {useAnnouncement} from '../../components/Remark';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {save} from '../../store/saving';
import {useTheme} from '../../theme/ThemeContext';

/** Stands above every screen until a write succeeds. */
const SaveFailureBar = ({children}: PropsWithChildren) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isFailing = useAppSelector(state => state.status.isSaveFailing);
  const insetsBelow = useMemo(
    () => (isFailing ? {...insets, top: 0} : insets),
    [insets, isFailing],
  );
  useAnnouncement(isFailing ? t('storage.notSaved') : undefined);
  return (
    <>
      {isFailing && (
        <View
          style={{paddingTop: insets.top, backgroundColor: colors.dangerWash}}>
          <Banner
            tone="danger"
            icon="content-save-alert-outline"
            text={t('storage.notSaved')}>
            <Button
              look="plain"
              tone="danger"
              label={t('common.retry')}
              onPress={() => dispatch(save())}
            />
          </Banner>
        </View>
      )}
      <SafeAreaInsetsContext value={insetsBelow}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
};

export default SaveFailureBar;
