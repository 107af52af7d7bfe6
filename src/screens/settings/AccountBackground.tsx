import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWorkspace } from '../../store';
import { useReceiptDelivery } from '../paywall/useReceiptDelivery';

/** Opens the paywall on a 402, and verifies receipts that arrive outside a purchase. */
export function AccountBackground() {
  const { navigate } = useNavigation();
  const { sync } = useWorkspace();
  useEffect(
    () => sync.subscribeToLimits(limit => navigate('Paywall', { limit })),
    [navigate, sync],
  );
  useReceiptDelivery();
  return null;
}
