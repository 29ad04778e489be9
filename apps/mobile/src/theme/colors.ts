import { DIFF_COLORS } from '@lineproof/shared/constants/diffColors';
import type { DiffPalette } from '@lineproof/shared/types/settings';

export type ColorScheme = 'light' | 'dark';

const BASE_COLORS = {
  light: {
    background: '#FFFFFF',
    surface: '#F8FAFC',
    sheet: '#FFFFFF',
    track: '#EEF1F5',
    selectedSegment: '#FFFFFF',
    border: '#E5E7EB',
    switchTrack: '#8A93A1',
    switchThumb: '#FFFFFF',
    backdrop: 'rgba(0, 0, 0, 0.5)',
    viewportIndicator: 'rgba(17, 24, 39, 0.14)',
    text: '#111827',
    mutedText: '#5B6472',
    accent: '#2563EB',
    accentText: '#FFFFFF',
    accentTint: '#E8F0FE',
    successText: '#116329',
    successTint: '#E6FFEC',
    dangerText: '#B42318',
    dangerTint: '#FFEBE9',
    dangerFill: '#D92D20',
    dangerFillText: '#FFFFFF',
    warningText: '#92400E',
    warningTint: '#FEF3C7',
    match: '#FDE68A',
    currentMatch: '#F59E0B',
    matchText: '#111827',
  },
  dark: {
    background: '#000000',
    surface: '#1A1A1A',
    sheet: '#121212',
    track: '#1F1F1F',
    selectedSegment: '#3A3A3A',
    border: '#2E2E2E',
    switchTrack: '#6B6B6B',
    switchThumb: '#FFFFFF',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    viewportIndicator: 'rgba(255, 255, 255, 0.22)',
    text: '#FFFFFF',
    mutedText: '#A0A0A0',
    accent: '#60A5FA',
    accentText: '#06142B',
    accentTint: '#10233F',
    successText: '#56D364',
    successTint: '#0E2415',
    dangerText: '#FF8A82',
    dangerTint: '#2C1212',
    dangerFill: '#D92D20',
    dangerFillText: '#FFFFFF',
    warningText: '#FBBF24',
    warningTint: '#33270A',
    match: '#FDE68A',
    currentMatch: '#F59E0B',
    matchText: '#111827',
  },
};

export type Colors = typeof BASE_COLORS.light & typeof DIFF_COLORS.greenRed.light;
export type ColorName = keyof Colors;

export function getColors(scheme: ColorScheme, palette: DiffPalette): Colors {
  return { ...BASE_COLORS[scheme], ...DIFF_COLORS[palette][scheme] };
}

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

export const TONE_COLORS: Record<Tone, { text: ColorName; tint: ColorName }> = {
  accent: { text: 'accent', tint: 'accentTint' },
  success: { text: 'successText', tint: 'successTint' },
  warning: { text: 'warningText', tint: 'warningTint' },
  danger: { text: 'dangerText', tint: 'dangerTint' },
  neutral: { text: 'mutedText', tint: 'track' },
};
