import { Image } from 'expo-image';

export function Logo({ size = 64 }: { size?: number }) {
  const source = require('../../assets/icon.png') as number;
  return <Image aria-hidden source={source} style={{ width: size, height: size, borderRadius: size * 0.28 }} />;
}
