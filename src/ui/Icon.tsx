import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, useColors } from './theme';

/** Icons by purpose, in alphabetical order. Each glyph has a filled and an outline form. */
const GLYPHS = {
  access: 'key',
  activity: 'list',
  add: 'add',
  addPerson: 'person-add',
  approvals: 'checkmark-circle',
  archive: 'archive',
  attach: 'attach',
  back: 'arrow-back',
  bot: 'flash',
  calendar: 'calendar',
  camera: 'camera',
  cancelled: 'ban',
  chat: 'chatbubbles',
  check: 'checkmark',
  clock: 'time',
  close: 'close',
  company: 'business',
  confidential: 'lock-closed',
  copy: 'copy',
  delete: 'trash',
  demand: 'mail-unread',
  device: 'phone-portrait',
  document: 'document-text',
  documents: 'documents',
  download: 'download',
  edit: 'create',
  erp: 'server',
  error: 'alert-circle',
  expand: 'chevron-down',
  expired: 'hourglass',
  flag: 'flag',
  forward: 'chevron-forward',
  gallery: 'image',
  guarantee: 'shield-checkmark',
  info: 'information-circle',
  integration: 'git-compare',
  knowledge: 'book',
  language: 'globe',
  mail: 'mail',
  markRead: 'checkmark-done',
  more: 'ellipsis-horizontal',
  notes: 'reader',
  notifications: 'notifications',
  offline: 'cloud-offline',
  paid: 'checkmark-done',
  payment: 'card',
  people: 'people',
  phone: 'call',
  profile: 'person-circle',
  qrCode: 'qr-code',
  read: 'checkmark-done',
  reconciliation: 'swap-horizontal',
  reply: 'arrow-undo',
  report: 'document-attach',
  retry: 'refresh',
  salary: 'wallet',
  search: 'search',
  send: 'send',
  settings: 'settings',
  share: 'share',
  sickLeave: 'medkit',
  signOut: 'log-out',
  skip: 'play-skip-forward',
  statement: 'wallet',
  suspend: 'pause-circle',
  swap: 'swap-horizontal',
  task: 'checkbox',
  tax: 'library',
  unchecked: 'square',
  upload: 'cloud-upload',
  vacation: 'sunny',
  warehouse: 'cube',
  warning: 'warning',
} as const;

export type IconName = keyof typeof GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ name, size = 22, color = 'textSecondary', isFilled = false }: IconProps) {
  const colors = useColors();
  const glyph = GLYPHS[name];
  return <Ionicons aria-hidden name={isFilled ? glyph : `${glyph}-outline`} size={size} color={colors[color]} />;
}
