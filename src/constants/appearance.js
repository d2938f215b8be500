/** The icon or tone that stands for each domain value. */
export const MEAL_ICONS = {
  breakfast: 'sunny',
  lunch: 'restaurant',
  snack: 'nutrition',
  dinner: 'moon',
};

export const PROGRESS_TONES = {
  none: 'neutral',
  partial: 'primary',
  reached: 'success',
  underGuide: 'warning',
};

export const VERDICT_TONES = {
  low: 'neutral',
  fair: 'warning',
  good: 'primary',
  excellent: 'success',
};
