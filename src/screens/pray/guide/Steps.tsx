import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../../../../libs/common/metrics';
import { themedStyles } from '../../../../libs/common/theme';
import { AppText, Button } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAnnouncement } from '../../../../libs/core/useAnnouncement';
import type { Guide } from '../../../../libs/domain/content/guide';
import { stepsOf } from '../../../../libs/domain/content/steps';
import { formatList } from '../../../../libs/localization/formats';
import { sittingChanged } from '../../../../libs/redux/pray/praySlice';
import { Article } from '../../shared/article/Article';
import { LayerChoice } from '../../shared/article/LayerChoice';
import { PageBody, PageButtons } from '../layout';
import { useFinish } from '../useFinish';
import { selectStepIn } from './selectors';

export function Steps({ guide: { id, bodyMarkdown, language } }: { guide: Guide }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const finish = useFinish();
  const steps = useMemo(() => stepsOf(bodyMarkdown), [bodyMarkdown]);
  const last = steps.length - 1;
  // A guide may have been shortened since its place was saved.
  const index = useAppSelector(state => Math.min(selectStepIn(state, id), last));
  const { heading, markdown = '' } = steps[index] ?? {};
  const place = formatList(
    [t('pray.guide.progress', { number: index + 1, total: steps.length }), heading],
    'dot',
  );
  const turnTo = (guideStep: number) => dispatch(sittingChanged({ guideId: id, guideStep }));
  useAnnouncement(place);
  return (
    <>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${(100 * (index + 1)) / steps.length}%` }]} />
      </View>
      {/* The key starts each page at its top. */}
      <PageBody key={index}>
        <AppText variant="label" tone="muted" role="heading">
          {place}
        </AppText>
        <Article large markdown={markdown} language={language} />
        {index === 0 && <LayerChoice markdown={bodyMarkdown} />}
        {index === last && (
          <AppText variant="caption" tone="muted" centered>
            {t('content.guide.note')}
          </AppText>
        )}
      </PageBody>
      <PageButtons>
        <Button
          kind="secondary"
          label={t('pray.guide.previous')}
          disabled={index <= 0}
          repeats
          onPress={() => turnTo(index - 1)}
        />
        <Button
          label={t(index < last ? 'pray.guide.next' : 'pray.toRing')}
          repeats={index < last}
          onPress={index < last ? () => turnTo(index + 1) : finish}
        />
      </PageButtons>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    marginHorizontal: space.lg,
    marginTop: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
  done: { height: space.xs, borderRadius: radius.round, backgroundColor: colors.accent },
}));
