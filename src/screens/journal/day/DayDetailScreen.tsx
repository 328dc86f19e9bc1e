import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Column,
  DayMark,
  Loadable,
  PromptCard,
  Row,
  Screen,
} from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { isWrittenOn } from '../../../../libs/domain/journal/summary';
import type { LocalDate } from '../../../../libs/domain/localDate';
import { formatDate } from '../../../../libs/localization/formats';
import {
  selectDrafts,
  selectJournalKnown,
  selectReflectionsOn,
  selectSummary,
} from '../../../../libs/redux/journal/selectors';
import { useDescribeDay } from '../../shared/useDescribeDay';
import { Drafts } from '../Drafts';
import { useOpenEditor } from '../editor/useOpenEditor';
import { FreeLimitBanner } from '../FreeLimitBanner';
import { ReflectionCard } from './ReflectionCard';
import { useLiveDay } from './useLiveDay';

function DayHeading({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const { status, spoken } = useDescribeDay()(date);
  return (
    <Row gap="md" accessible role="heading" aria-label={spoken}>
      <DayMark status={status} day={formatDate(date, 'day')} />
      <Column fill>
        <AppText variant="prompt">{formatDate(date, 'full')}</AppText>
        <AppText variant="caption" tone="muted">
          {t(`calendar.status.${status}`)}
        </AppText>
      </Column>
    </Row>
  );
}

export function DayDetailScreen({ route }: StaticScreenProps<{ date: LocalDate }>) {
  const { date } = route.params;
  const { t } = useTranslation();
  const editor = useOpenEditor();
  const live = useLiveDay(date);
  const reflections = useAppSelector(state => selectReflectionsOn(state, date));
  const knownEmpty = useAppSelector(
    state => selectJournalKnown(state) && !isWrittenOn(selectSummary(state), date),
  );
  const hasDraft = useAppSelector(state =>
    selectDrafts(state).some(draft => draft.localDate === date),
  );
  return (
    <Screen live={live}>
      <DayHeading date={date} />
      <Button icon="plus" label={t('journal.add')} onPress={() => editor.add(date)} />
      <FreeLimitBanner />
      <Drafts date={date} />
      <Loadable state={live} saved={reflections.length > 0 || knownEmpty}>
        {reflections.map(reflection => (
          <ReflectionCard key={reflection.id} reflection={reflection} />
        ))}
        {reflections.length === 0 && !hasDraft && (
          <PromptCard
            icon="notebook-edit-outline"
            title={t('journal.day.emptyTitle')}
            body={t('journal.day.emptyBody')}
          />
        )}
      </Loadable>
    </Screen>
  );
}
