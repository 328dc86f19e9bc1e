import type { Tone } from '../../../libs/common/palette';
import { AppText, Icon, Row, type IconName } from '../../../libs/components';

interface Props {
  icon: IconName;
  label: string;
  tone?: Tone;
}

/** An icon and a label in a card's footer. */
export function Tag({ icon, label, tone = 'muted' }: Props) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="caption" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}
