import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { HotlistKind } from '@/domain/hotlists';
import type { Totals } from '@/domain/totals';
import type { SubmissionCounts } from '@/lib/api/generated';
import type { PendingCustomer } from '@/lib/db/schema';
import type { TransactionFilter } from '@/lib/db/transactionList';

export type ItemSource = 'lastPurchases' | 'all' | 'hotlists';

export type TabParamList = {
  Home: undefined;
  Customers: undefined;
  Items: undefined;
  Transactions: { filter: TransactionFilter } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Customers, contacts and documents
  CustomerDetail: { customerId: string };
  CustomerForm: { pending: PendingCustomer } | undefined;
  Contacts: undefined;
  ContactDetail: { contactId: string };
  OpenOrders: undefined;
  OpenInvoices: undefined;
  DocumentDetail: { documentId: string };

  // Items and hotlists
  ItemDetail: { itemCode: string; customerId?: string };
  Hotlists: undefined;
  HotlistDetail: { hotlistId: string };
  HotlistMembers: { hotlistId: string; kind: HotlistKind };

  // Editor
  Editor: { source?: ItemSource } | undefined;
  EditorItems: { source: ItemSource };
  EditorHeader: undefined;
  EditorLine: { lineId: string };
  QuickEntry: undefined;
  PasteOrder: undefined;

  // Checkout and transactions
  Review: undefined;
  Payment: { totals: Totals; isEstimate: boolean };
  Signature: { total: string; order?: { customerId: string; orderNumber: string } };
  TransactionDetail: { localId: string };

  // Settings and administration
  Settings: undefined;
  ChangePassword: undefined;
  Administration: undefined;
  ErpConnection: undefined;
  ErpConnectionForm: undefined;
  Users: undefined;
  NewUser: undefined;
  EditUser: { userId: string };
  Devices: { userId: string } | undefined;
  CompanySettings: undefined;
  Submissions: { state: keyof SubmissionCounts } | undefined;
  CardPayments: undefined;
  Signatures: undefined;
  SignatureDetail: { signatureId: string };
  AuditLog: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
