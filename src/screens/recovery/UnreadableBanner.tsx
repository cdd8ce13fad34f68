import {Fragment, type ComponentType, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner';
import {useWording} from '../../components/wording';
import {useAppSelector} from '../../store/hooks';

interface UnreadableBannerProps {
  consequence: 'logging' | 'totals' | 'export' | 'restore';
  wrapper?: ComponentType<PropsWithChildren>;
}

/** Says what storage would not give up, and what that means on this screen. */
const UnreadableBanner = ({
  consequence,
  wrapper: Wrapper = Fragment,
}: UnreadableBannerProps) => {
  const {t} = useTranslation();
  const words = useWording();
  const unreadable = useAppSelector(state => state.status.unreadable);

  if (unreadable.length === 0) {
    return null;
  }

  const what = unreadable
    .map(part =>
      part === 'settings' || part === 'everything'
        ? t(`storage.${part}`)
        : words.month(part),
    )
    .join(', ');
  return (
    <Wrapper>
      <Banner
        tone="warning"
        icon="database-alert-outline"
        text={`${t('storage.unreadable', {what})} ${t(`storage.meanwhile.${consequence}`)}`}
      />
    </Wrapper>
  );
};

export default UnreadableBanner;
