export const LEGAL_DOCUMENTS = ['terms', 'privacy'];
