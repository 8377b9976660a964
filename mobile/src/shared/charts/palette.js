import { useTheme } from '../theme';

export const useSeriesColours = () => useTheme().series;

/** A chart's colours on a card, or on the brand gradient. */
export function usePalette(onBrand) {
  const { colors, series } = useTheme();
  if (!onBrand) {
    return {
      series,
      reference: colors.disabled,
      grid: colors.border,
      gap: `${colors.disabled}33`,
      text: colors.secondary,
    };
  }
  const white = colors.onSolid;
  return {
    series: [white],
    reference: `${white}80`,
    grid: `${white}29`,
    gap: `${white}24`,
    text: white,
  };
}
