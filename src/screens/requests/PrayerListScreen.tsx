import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  LiveList,
  Loadable,
  PromptCard,
  Screen,
  Segments,
} from '../../../libs/components';
import { useAppSelector, useSession } from '../../../libs/core/store';
import { useLive } from '../../../libs/core/useLive';
import { isOpen } from '../../../libs/domain/requests/request';
import {
  selectListFull,
  selectListKnown,
  selectPrayerList,
} from '../../../libs/redux/requests/list';
import { watchPrayerList } from '../../../libs/redux/requests/listSlice';
import { ListFullBanner } from './ListFullBanner';
import { OwnRequestCard } from './OwnRequestCard';

const SECTIONS = ['open', 'answered'] as const;

export function PrayerListScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { uid } = useSession().account;
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('open');
  const live = useLive(watchPrayerList);
  const list = useAppSelector(state => selectPrayerList(state, uid));
  const full = useAppSelector(state => selectListFull(state, uid));
  const known = useAppSelector(selectListKnown);
  const shown = list.filter(request => isOpen(request) === (section === 'open'));
  return (
    <Screen fixed>
      <LiveList
        live={live}
        data={shown}
        keyExtractor={request => request.id}
        renderItem={({ item }) => <OwnRequestCard request={item} />}
        ListHeaderComponent={
          <Column gap="md">
            <Segments<typeof section>
              label={t('requests.sections')}
              options={SECTIONS.map(value => ({ value, label: t(`requests.${value}`) }))}
              value={section}
              onChange={setSection}
            />
            {section === 'open' &&
              (full ? (
                <ListFullBanner />
              ) : (
                <Button
                  icon="plus"
                  label={t('requests.add')}
                  onPress={() => navigate('RequestEditor', {})}
                />
              ))}
            <Loadable state={live} saved={known || list.length > 0}>
              {shown.length === 0 && (
                <PromptCard
                  icon={section === 'open' ? 'hand-heart-outline' : 'white-balance-sunny'}
                  title={t(`requests.empty.${section}.title`)}
                  body={t(`requests.empty.${section}.body`)}
                />
              )}
            </Loadable>
          </Column>
        }
      />
    </Screen>
  );
}
