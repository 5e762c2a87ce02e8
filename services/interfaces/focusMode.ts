/** Shields the apps that the user selected. Only platforms that permit this provide it. */
export interface FocusMode {
  /** Resolves false if the user refuses the app-limiting permission. */
  requestAuthorization(): Promise<boolean>;
  /** Opens the system's app picker, and resolves with the number of selected items. */
  selectApps(): Promise<number>;
  /** The system removes the shield at `expiresAt` (epoch milliseconds), even if the app is killed. */
  startShield(expiresAt: number): Promise<void>;
  clearShield(): Promise<void>;
}
