import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsSingleColumn } from '../useIsNarrow';

test.each([
  { width: 320, fontScale: 1, expected: false },
  { width: 390, fontScale: 1.3, expected: false },
  { width: 360, fontScale: 1.3, expected: true },
  { width: 430, fontScale: 2, expected: true },
])('a single column at $width points and font scale $fontScale is $expected', async ({ expected, ...size }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...size } });
  const { result } = await renderHook(useIsSingleColumn);
  expect(result.current).toBe(expected);
});
