import { webcrypto } from 'node:crypto';

// Hermes has neither. On a phone, react-native-get-random-values adds this one
// function.
Object.defineProperty(globalThis, 'crypto', {
  value: { getRandomValues: array => webcrypto.getRandomValues(array) },
});
delete Intl.PluralRules;
