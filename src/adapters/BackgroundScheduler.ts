/** Runs one task now and then while the app is closed. The system chooses the times. */
export interface BackgroundScheduler {
  /** Must be called while the entry module loads, because a headless start mounts no component. */
  defineTask: (task: () => Promise<void>) => void;
  startTask: () => Promise<void>;
  stopTask: () => Promise<void>;
}
