const SETTINGS_KEY = 'preview:settings';

const DEFAULT_SETTINGS = {
  isOffline: false,
  clockOffsetDays: 0,
  // 'purchased', 'pending', 'cancelled' or 'failed'
  purchaseOutcome: 'purchased',
  arePaymentsBlocked: false,
  areProductsAvailable: true,
  // 'none', 'read' or 'write'
  storageFailure: 'none',
  usesFakeServer: false,
  textScalePercent: 100,
  keyboardHeight: 0,
};

/** The developer panel's settings, which survive a reload. */
export function createPreviewSettings() {
  const listeners = new Set();
  let settings = {
    ...DEFAULT_SETTINGS,
    accountId: crypto.randomUUID(),
    ...JSON.parse(localStorage.getItem(SETTINGS_KEY)),
  };

  function updateSettings(changes) {
    settings = { ...settings, ...changes };
    localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
    listeners.forEach(listener => listener());
  }

  // Stores the generated accountId.
  updateSettings({});

  return {
    getSettings: () => settings,
    updateSettings,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
