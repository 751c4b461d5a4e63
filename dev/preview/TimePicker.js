import {fonts, radii, sizes, spacing, useTheme} from '../../src/config/theme';

/** The browser's time field, in place of the system picker. */
export function BrowserTimePicker({value, onChange, label, colorScheme}) {
  const {colors} = useTheme();

  function handleChange({target}) {
    if (target.value) {
      onChange(target.value);
    }
  }

  const style = {
    backgroundColor: colors.background,
    border: 'none',
    borderRadius: radii.pill,
    color: colors.text,
    colorScheme,
    fontFamily: fonts.bold,
    fontSize: 16,
    minHeight: sizes.control,
    paddingInline: spacing.md,
  };
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={handleChange}
      style={style}
    />
  );
}
