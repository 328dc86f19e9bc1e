import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Loadable, PromptCard, SkeletonCard } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import { loadCatalogue } from '../../../../libs/redux/content/catalogue';
import { loadGuide, selectSavedGuide } from '../../../../libs/redux/content/guides';
import { loadOnce } from '../../../../libs/redux/core/liveQuery';
import { sittingChanged } from '../../../../libs/redux/pray/praySlice';
import { PageBody } from '../layout';
import { Toolbar } from '../Toolbar';
import { selectCurrentGuide, selectOfferedGuides, selectStepIn } from './selectors';
import { Steps } from './Steps';

const catalogueQuery = loadOnce(loadCatalogue);

function NoGuides() {
  const { t } = useTranslation();
  return (
    <PageBody>
      <Loadable state={useLive(catalogueQuery)} saved={false}>
        <PromptCard
          icon="book-open-page-variant"
          title={t('pray.guide.noneTitle')}
          body={t('pray.guide.noneBody')}
        />
      </Loadable>
    </PageBody>
  );
}

/** A saved guide shows with no offline banner, which would only interrupt the prayer. */
function GuideSteps({ id }: { id: string }) {
  const live = useLive(useMemo(() => loadOnce(loadGuide(id)), [id]));
  const guide = useAppSelector(state => selectSavedGuide(state, id));
  return guide ? (
    <Steps guide={guide} />
  ) : (
    <PageBody>
      <Loadable state={live} saved={false} skeleton={<SkeletonCard lines={6} />} />
    </PageBody>
  );
}

function ChosenGuide({ id }: { id: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offered = useAppSelector(selectOfferedGuides);
  const atStart = useAppSelector(state => selectStepIn(state, id) === 0);
  const begin = (guideId: string) => dispatch(sittingChanged({ guideId, guideStep: 0 }));
  return (
    <>
      <Toolbar
        title={t('pray.guide.choose')}
        options={offered.map(guide => ({
          value: guide.id,
          label: guide.title,
          description: t(`common.traditions.${guide.tradition}`),
        }))}
        value={id}
        onChoose={chosen => chosen !== id && begin(chosen)}
      >
        <IconButton
          tinted
          icon="restart"
          label={t('pray.startOver')}
          disabled={atStart}
          onPress={() => begin(id)}
        />
      </Toolbar>
      <GuideSteps key={id} id={id} />
    </>
  );
}

export function GuidePage() {
  const id = useAppSelector(selectCurrentGuide)?.id;
  return id ? <ChosenGuide id={id} /> : <NoGuides />;
}
