import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { type ColorName, useColors } from './theme';

export function Spinner({ color = 'info', ...props }: Omit<ActivityIndicatorProps, 'color'> & { color?: ColorName }) {
  const colors = useColors();
  return <ActivityIndicator accessible role="progressbar" color={colors[color]} {...props} />;
}
