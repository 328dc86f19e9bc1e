import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../../../libs/components';
import { PeopleListPage } from './PeopleListPage';

const LISTS = ['followers', 'following', 'requests'] as const;

export function PeopleScreen({
  route: { params },
}: StaticScreenProps<{ list: (typeof LISTS)[number] }>) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <PeopleListPage list={params.list}>
      <Segments
        label={t('community.people.lists')}
        options={LISTS.map(value => ({ value, label: t(`community.people.${value}.title`) }))}
        value={params.list}
        onChange={list => navigate('People', { list })}
      />
    </PeopleListPage>
  );
}

export function BlockedPeopleScreen() {
  return <PeopleListPage list="blocked" />;
}
