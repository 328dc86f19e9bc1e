import { shallowEqual } from 'react-redux';
import { RowGroup } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { selectOutlook } from '../../../libs/redux/times/outlook';
import { HighlightRow } from './today/HighlightRow';
import { NextPrayerRow } from './today/NextPrayerRow';
import { RamadanRow } from './today/RamadanRow';
import { SabbathRow } from './today/SabbathRow';

/** One card for the member's next prayer and whatever sets today apart. On most days it is a single row. */
export function NextPrayerTile() {
  const { schedule, next, meal, sabbath, tradition, highlights } = useAppSelector(
    selectOutlook,
    shallowEqual,
  );
  if (!next && !sabbath && !highlights?.length) {
    return null;
  }
  return (
    <RowGroup>
      {next && <NextPrayerRow moment={next} schedule={schedule} />}
      {meal && !next?.meal && <RamadanRow moment={meal} />}
      {sabbath && <SabbathRow span={sabbath} next={next} />}
      {tradition &&
        highlights
          ?.filter(({ day }) => !meal || day.id !== 'ramadan')
          .map(highlight => (
            <HighlightRow key={highlight.day.id} {...highlight} tradition={tradition} />
          ))}
    </RowGroup>
  );
}
