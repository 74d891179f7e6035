import { useSyncExternalStore } from 'react';

const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed'];
const STORAGE_FAILURES = ['none', 'read', 'write'];

export function DeveloperPanel({ preview }) {
  const { subscribe, getSettings, updateSettings, billing } = preview;
  const settings = useSyncExternalStore(subscribe, getSettings);

  const renderCheckbox = (name, label) => (
    <label>
      {label}
      <input
        type="checkbox"
        checked={settings[name]}
        onChange={({ target }) => updateSettings({ [name]: target.checked })}
      />
    </label>
  );

  const renderNumberField = (name, label, range) => (
    <label>
      {label}
      <input
        {...range}
        type="number"
        defaultValue={settings[name]}
        onChange={({ target }) =>
          target.validity.valid &&
          updateSettings({ [name]: Number(target.value) })
        }
      />
    </label>
  );

  const renderSelect = (name, label, options) => (
    <label>
      {label}
      <select
        value={settings[name]}
        onChange={({ target }) => updateSettings({ [name]: target.value })}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );

  async function eraseDevice() {
    preview.disk.entries.clear();
    await preview.disk.saveChanges();
    localStorage.clear();
    window.location.reload();
  }

  return (
    <>
      <h1>Developer panel</h1>
      {renderCheckbox('isOffline', 'Offline')}
      {renderCheckbox('usesFakeServer', 'Use the fake server')}
      {renderNumberField('clockOffsetDays', 'Shift the clock (days)')}
      {renderNumberField('textScalePercent', 'Text size (%)', {
        min: 100,
        max: 200,
        step: 25,
      })}
      {renderNumberField('keyboardHeight', 'Keyboard height (px)', {
        min: 0,
        max: 400,
        step: 100,
      })}
      {renderSelect('storageFailure', 'Storage failure', STORAGE_FAILURES)}
      {renderSelect('purchaseOutcome', 'Purchase outcome', PURCHASE_OUTCOMES)}
      {renderCheckbox('areProductsAvailable', 'The store has prices')}
      {renderCheckbox('arePaymentsBlocked', 'Parental controls block payments')}
      <button onClick={() => billing.approvePendingPurchase()}>
        Approve the pending purchase
      </button>
      <button onClick={() => billing.addPurchaseFromOtherInstall('yearly')}>
        Add a purchase to restore
      </button>
      <button onClick={() => window.location.reload()}>Restart the app</button>
      <button onClick={eraseDevice}>Erase the device</button>
    </>
  );
}
