import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Caption} from '../../components/AppText';
import Page from '../../components/Page';
import RowGroup, {ActionRow, RowPanel} from '../../components/RowGroup';
import licences from './licences.json';

const LicencesScreen = () => {
  const {t} = useTranslation();
  const [opened, setOpened] = useState<string>();
  return (
    <Page flush>
      <RowGroup title={t('about.licencesLine')}>
        {licences.map(({name, licence, text}) => (
          <Fragment key={name}>
            <ActionRow
              icon="license"
              title={name}
              subtitle={licence}
              aria-expanded={name === opened}
              mark={name === opened ? 'chevron-up' : 'chevron-down'}
              onPress={() => setOpened(name === opened ? undefined : name)}
            />
            {name === opened && (
              <RowPanel>
                <Caption>{text}</Caption>
              </RowPanel>
            )}
          </Fragment>
        ))}
      </RowGroup>
    </Page>
  );
};

export default LicencesScreen;
