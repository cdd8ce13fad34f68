import {useTranslation} from 'react-i18next';
import {version} from '../../../package.json';
import AppText from '../../components/AppText';
import Page from '../../components/Page';
import RowGroup, {
  ActionRow,
  InfoRow,
  RowPanel,
} from '../../components/RowGroup';
import {activityIcons} from '../../theme/activityIcons';
import type {ScreenProps} from '../../types/routes';

const AboutScreen = ({navigation}: ScreenProps<'About'>) => {
  const {t} = useTranslation();
  return (
    <Page flush>
      <RowGroup title={t('about.name')}>
        <InfoRow
          icon="poker-chip"
          title={t('about.version', {version})}
          subtitle={t('about.line')}
        />
        <ActionRow
          icon="license"
          title={t('titles.Licences')}
          subtitle={t('about.licencesLine')}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
      <RowGroup title={t('about.privacy')}>
        <RowPanel>
          <AppText>{t('about.privacyText')}</AppText>
        </RowPanel>
      </RowGroup>
      <RowGroup title={t('about.terms')}>
        <InfoRow
          icon={activityIcons.table}
          tone="table"
          title={t('types.down')}
          subtitle={t('about.down')}
        />
        <InfoRow
          icon={activityIcons.still}
          tone="still"
          title={t('types.still')}
          subtitle={t('about.still')}
        />
        <InfoRow
          icon={activityIcons.mix}
          tone="mix"
          title={t('types.mix')}
          subtitle={t('about.mix')}
        />
      </RowGroup>
    </Page>
  );
};

export default AboutScreen;
