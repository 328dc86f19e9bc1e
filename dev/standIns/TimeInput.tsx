import { radius, space, TOUCH_TARGET } from '../../libs/common/metrics';
import { useTheme } from '../../libs/common/theme';
import type { TimePickerProps } from '../../libs/ports/reminders';

export function TimeInput({ label, value, onChange, scheme }: TimePickerProps) {
  const { colors, font } = useTheme();
  const style = {
    minHeight: TOUCH_TARGET,
    padding: `0 ${space.md}px`,
    border: 0,
    borderRadius: radius.badge,
    background: colors.field,
    color: colors.text,
    colorScheme: scheme,
    font: `600 ${font('button').fontSize}px system-ui`,
  };
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}
