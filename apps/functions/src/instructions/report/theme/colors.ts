export const REPORT_COLORS = {
  text: '#262626',
  secondary: '#595959',
  primary: '#0958d9',
  onFill: '#ffffff',
  warning: '#ad4e00',
  divider: '#d9d9d9',
} as const;
