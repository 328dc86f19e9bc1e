import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useFormatTime } from '../../../../libs/core/useFormatTime';
import { addDays, localDateAt } from '../../../../libs/domain/localDate';
import type { Moment } from '../../../../libs/domain/schedule/moment';
import { isShabbat, type SabbathSpan } from '../../../../libs/domain/schedule/sabbath';
import { formatDate, formatList } from '../../../../libs/localization/formats';
import { selectNow } from '../../../../libs/redux/core/statusSlice';
import { selectPlace } from '../../../../libs/redux/times/place';

function kindOf({ firstDate, lastDate }: SabbathSpan) {
  if (!isShabbat(firstDate) && !isShabbat(lastDate)) {
    return 'festival';
  }
  return firstDate === lastDate ? 'shabbat' : 'both';
}

/** It leaves out candle lighting if that is `next`, which has the row above. */
export function SabbathRow({ span, next }: { span: SabbathSpan; next?: Moment }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formatTime = useFormatTime();
  const timeZone = useAppSelector(selectPlace)?.timeZone;
  const begun = useAppSelector(state => selectNow(state) >= span.from);
  const details = timeZone
    ? [
        !begun &&
          next?.id !== 'candles' &&
          t('traditions.sabbath.candles', { time: formatTime(span.from, timeZone) }),
        t('traditions.sabbath.ends', {
          weekday: formatDate(localDateAt(span.until, timeZone), 'weekday'),
          time: formatTime(span.until, timeZone),
        }),
        span.estimated && t('times.estimate.label'),
      ]
    : [
        t('traditions.sabbath.noPlace', {
          first: formatDate(addDays(span.firstDate, -1), 'weekday'),
          last: formatDate(span.lastDate, 'weekday'),
        }),
      ];
  return (
    <ListRow
      icon="candelabra-fire"
      hue="blue"
      title={t(`traditions.sabbath.${kindOf(span)}`)}
      description={formatList(details, 'dot')}
      onPress={() => navigate('Hours')}
    />
  );
}
