import { getCalendars } from 'expo-localization';

import { i18n } from '@/i18n';
import type { Option } from '@/ui/OptionSheet';

const RUSSIAN_TIME_ZONES = [
  'Europe/Kaliningrad',
  'Europe/Moscow',
  'Europe/Samara',
  'Asia/Yekaterinburg',
  'Asia/Omsk',
  'Asia/Novosibirsk',
  'Asia/Krasnoyarsk',
  'Asia/Irkutsk',
  'Asia/Yakutsk',
  'Asia/Vladivostok',
  'Asia/Magadan',
  'Asia/Kamchatka',
] as const;

/** Returns undefined for a bare offset such as GMT+03:00, which is not an IANA name. */
export function getDeviceTimeZone(): string | undefined {
  const timeZone = getCalendars()[0]?.timeZone;
  return timeZone?.includes('/') ? timeZone : undefined;
}

export function formatTimeZone(timeZone: string): string {
  const knownZone = RUSSIAN_TIME_ZONES.find((name) => name === timeZone);
  return knownZone ? i18n.t(`company.timeZones.${knownZone}`) : timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

export function listTimeZoneOptions(currentZone: string): Option<string>[] {
  return [...new Set([...RUSSIAN_TIME_ZONES, currentZone])].map((value) => ({ value, label: formatTimeZone(value) }));
}
