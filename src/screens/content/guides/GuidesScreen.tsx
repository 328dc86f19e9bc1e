import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Loadable, PromptCard, RowGroup, Screen, SkeletonCard, TRADITION_BADGES } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import { TRADITIONS } from '../../../../libs/domain/member';
import { loadCatalogue, selectCatalogue } from '../../../../libs/redux/content/catalogue';
import { selectGuidesOf } from '../../../../libs/redux/content/guides';
import { loadOnce } from '../../../../libs/redux/core/liveQuery';
import { selectMember } from '../../../../libs/redux/member/selectors';
import { CourseRows } from '../courses/CourseRows';
import { GuideRows } from './GuideRows';

const catalogueQuery = loadOnce(loadCatalogue);

export function GuidesScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const live = useLive(catalogueQuery);
  const own = useAppSelector(state => selectMember(state).tradition);
  const ownGuides = useAppSelector(state => selectGuidesOf(state, own));
  const guides = useAppSelector(selectCatalogue)?.guides ?? [];
  const others = TRADITIONS.filter(
    tradition => tradition !== own && guides.some(guide => guide.tradition === tradition),
  );
  return (
    <Screen live={live}>
      <Loadable state={live} saved={guides.length > 0} skeleton={<SkeletonCard lines={8} />}>
        {guides.length === 0 && (
          <PromptCard
            icon="book-open-page-variant-outline"
            title={t('content.guides.emptyTitle')}
            body={t('content.guides.emptyBody')}
          />
        )}
        {own && <GuideRows title={t(`common.traditions.${own}`)} guides={ownGuides} />}
{own && <CourseRows tradition={own} />}
        {others.length > 0 && (
          <RowGroup
            title={t(ownGuides.length > 0 ? 'content.guides.others' : 'content.guides.all')}
            footnote={t('content.guides.note')}
          >
            {others.map(tradition => (
              <ListRow
                key={tradition}
                {...TRADITION_BADGES[tradition]}
                title={t(`common.traditions.${tradition}`)}
                description={t(`content.traditions.${tradition}`)}
                onPress={() => navigate('TraditionGuides', { tradition })}
              />
            ))}
          </RowGroup>
        )}
      </Loadable>
<RowGroup><ListRow icon="heart" hue="rose" title={t('content.favourites.title')} onPress={() => navigate('FavouriteQuotes')} /></RowGroup>
    </Screen>
  );
}
