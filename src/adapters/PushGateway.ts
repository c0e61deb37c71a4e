import type { NotificationKind } from '@/generated';

export interface Push {
  id: string;
  kind: NotificationKind;
  companyId: string;
  /** The screen that a tap opens. */
  path: string;
  title: string;
  body: string;
}

/** While `undetermined`, the app can ask. After `denied`, only the system settings can change it. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export type PushHandler = (push: Push) => void;

export interface PushGateway {
  /** Prepares the device and returns its token, or null if no server can push to it. */
  register: () => Promise<string | null>;
  /** Reports each push that arrives while the app runs. Returns the function that unsubscribes. */
  onReceive: (handler: PushHandler) => () => void;
  /** Reports each tapped push once, including the one that started the app. Returns the function that unsubscribes. */
  onOpen: (handler: PushHandler) => () => void;
  /** Shows `push` in the system's tray, in place of one with the same id. */
  showPush: (push: Push) => Promise<void>;
  /** Removes every other push from the tray, and sets the app icon's badge to the number of `unreadIds`. */
  keepPushes: (unreadIds: string[]) => Promise<void>;
  getPermission: () => Promise<PushPermission>;
  /** Shows the system's prompt, or opens the system settings if the permission is `denied`. */
  requestPermission: () => Promise<void>;
}
