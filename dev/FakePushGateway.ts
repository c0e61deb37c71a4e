import type { Push, PushGateway, PushHandler, PushPermission } from '@/adapters/PushGateway';

/** A PushGateway whose tray is a list in memory. Tests read the list, emit pushes and tap them. */
export class FakePushGateway implements PushGateway {
  pushes: Push[] = [];
  permission: PushPermission = 'granted';
  private pendingTap: Push | null = null;
  private readonly receiveHandlers = new Set<PushHandler>();
  private readonly openHandlers = new Set<PushHandler>();

  constructor(private readonly token: string | null = null) {}

  register = (): Promise<string | null> => Promise.resolve(this.token);

  onReceive = (handler: PushHandler): (() => void) => {
    this.receiveHandlers.add(handler);
    return () => this.receiveHandlers.delete(handler);
  };

  onOpen = (handler: PushHandler): (() => void) => {
    this.openHandlers.add(handler);
    if (this.pendingTap) this.tapPush(this.pendingTap);
    return () => this.openHandlers.delete(handler);
  };

  showPush = (push: Push): Promise<void> => {
    this.pushes = [...this.pushes.filter(({ id }) => id !== push.id), push];
    this.receiveHandlers.forEach((handler) => handler(push));
    return Promise.resolve();
  };

  keepPushes = (unreadIds: string[]): Promise<void> => {
    this.pushes = this.pushes.filter(({ id }) => unreadIds.includes(id));
    return Promise.resolve();
  };

  getPermission = (): Promise<PushPermission> => Promise.resolve(this.permission);

  requestPermission = (): Promise<void> => {
    this.permission = 'granted';
    return Promise.resolve();
  };

  /** A tap before the app subscribes is held for it, as on a cold start. */
  tapPush(push: Push): void {
    this.pushes = this.pushes.filter(({ id }) => id !== push.id);
    this.pendingTap = this.openHandlers.size === 0 ? push : null;
    this.openHandlers.forEach((handler) => handler(push));
  }
}
