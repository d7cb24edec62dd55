import { type PaymentResolution, resolvePayment } from '@/lib/api/generated';

import { useAdminMutation } from '../useAdminData';

export function usePaymentResolution(paymentId: string) {
  return useAdminMutation((client, body: PaymentResolution) =>
    resolvePayment({ client, path: { payment_id: paymentId }, body }),
  );
}
