import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { formatDate } from '../../../libs/localization/formats';
import { resume } from '../../../libs/redux/rest/changes';
import { selectRestChoices, selectRestingToday } from '../../../libs/redux/rest/selectors';

/** Shows while the member is resting. A pause can be ended from it. */
export function RestBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const resting = useAppSelector(selectRestingToday);
  const { pause } = useAppSelector(selectRestChoices);
  if (!pause) {
    return (
      resting && <Banner icon="pause" title={t('rest.today.title')} body={t('rest.today.body')} />
    );
  }
  return (
    <Banner
      icon="pause"
      title={t('rest.pause.paused')}
      body={
        pause.backOn
          ? t('rest.pause.backOn', { date: formatDate(pause.backOn, 'weekdayDayMonth') })
          : t('rest.pause.untilResumed')
      }
    >
      <Button
        compact
        kind="secondary"
        label={t('rest.pause.resume')}
        onPress={() => dispatch(resume())}
      />
    </Banner>
  );
}
