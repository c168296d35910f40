export { AccessContext, createAccess } from './access';
export { LEGAL_TEXTS, LegalSheet, type LegalText } from './components/LegalSheet';
export { SubscriptionRows } from './components/SubscriptionRows';
export { PaywallScreen } from './screens/PaywallScreen';
