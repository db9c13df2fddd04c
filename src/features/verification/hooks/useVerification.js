import { ID_DOCUMENT_TYPES } from '@hidamari/functions/domain/enums.js';
import { isIdentityLocked } from '@hidamari/functions/domain/profile.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useMember } from '../../../context/SessionContext.js';

/** Returns the props of VerificationContent, and `startCapture`. */
export function useVerification() {
  const navigation = useNavigation();
  const [documentType, setDocumentType] = useState(ID_DOCUMENT_TYPES[0]);
  return {
    canSubmit: !isIdentityLocked(useMember()),
    documentType,
    onDocumentTypeChange: setDocumentType,
    startCapture: () => navigation.navigate('IdCapture', { documentType }),
  };
}
