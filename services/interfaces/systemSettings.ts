export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Opens the app store's page for changing or cancelling subscriptions. */
  openSubscriptionSettings(): Promise<void>;
}
