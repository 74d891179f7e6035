export const selectHasGatePass = state => state.gate.hasPass;

export const selectLockoutSeconds = state =>
  Math.ceil((state.gate.lockout?.remainingMs ?? 0) / 1000);
