import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { CustomerRequestHost } from '@/components/CustomerRequestHost';
import { useColors, useThemeName } from '@/hooks/useTheme';
import { AuditLogScreen } from '@/screens/admin/audit/AuditLogScreen';
import { CompanySettingsScreen } from '@/screens/admin/company/CompanySettingsScreen';
import { ErpConnectionFormScreen } from '@/screens/admin/erp/ErpConnectionFormScreen';
import { ErpConnectionScreen } from '@/screens/admin/erp/ErpConnectionScreen';
import { FirstRunRedirect } from '@/screens/admin/FirstRunRedirect';
import { AdministrationScreen } from '@/screens/admin/overview/AdministrationScreen';
import { CardPaymentsScreen } from '@/screens/admin/payments/CardPaymentsScreen';
import { SignatureDetailScreen } from '@/screens/admin/signatures/SignatureDetail';
import { SignaturesScreen } from '@/screens/admin/signatures/SignaturesScreen';
import { SubmissionsScreen } from '@/screens/admin/submissions/SubmissionsScreen';
import { DevicesScreen } from '@/screens/admin/users/DevicesScreen';
import { EditUserScreen, NewUserScreen } from '@/screens/admin/users/UserFormScreens';
import { UsersScreen } from '@/screens/admin/users/UsersScreen';
import { PaymentScreen } from '@/screens/checkout/PaymentScreen';
import { ReviewScreen } from '@/screens/checkout/ReviewScreen';
import { SignatureScreen } from '@/screens/checkout/SignatureScreen';
import { ContactDetailScreen } from '@/screens/contacts/ContactDetail';
import { ContactsScreen } from '@/screens/contacts/ContactsScreen';
import { CustomerDetailScreen } from '@/screens/customers/CustomerDetail';
import { CustomerFormScreen } from '@/screens/customers/CustomerFormScreen';
import { DocumentDetailScreen } from '@/screens/documents/DocumentDetail';
import { OpenInvoicesScreen, OpenOrdersScreen } from '@/screens/documents/DocumentsScreen';
import { EditorScreen } from '@/screens/editor/EditorScreen';
import { EditorHeaderScreen } from '@/screens/editor/header/EditorHeaderScreen';
import { EditorItemsScreen } from '@/screens/editor/items/EditorItemsScreen';
import { EditorLineScreen } from '@/screens/editor/lines/EditorLineScreen';
import { QuickEntryScreen } from '@/screens/editor/lines/QuickEntryScreen';
import { PasteOrderScreen } from '@/screens/editor/paste/PasteOrderScreen';
import { HotlistDetailScreen } from '@/screens/hotlists/HotlistDetail';
import { HotlistMembersScreen } from '@/screens/hotlists/HotlistMembersScreen';
import { HotlistsScreen } from '@/screens/hotlists/HotlistsScreen';
import { ItemDetailScreen } from '@/screens/items/ItemDetail';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SyncSheet } from '@/screens/sync/SyncSheet';
import { TransactionDetailScreen } from '@/screens/transactions/TransactionDetail';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { background, surface, border, text, accent } = useColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background, card: surface, border, text, primary: accent };
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={{ ...baseTheme, colors }} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />

        {/* Customers, contacts and documents */}
        <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
        <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
        <Stack.Screen name="Contacts" component={ContactsScreen} />
        <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
        <Stack.Screen name="OpenOrders" component={OpenOrdersScreen} />
        <Stack.Screen name="OpenInvoices" component={OpenInvoicesScreen} />
        <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />

        {/* Items and hotlists */}
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="Hotlists" component={HotlistsScreen} />
        <Stack.Screen name="HotlistDetail" component={HotlistDetailScreen} />
        <Stack.Screen name="HotlistMembers" component={HotlistMembersScreen} />

        {/* Editor */}
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="EditorHeader" component={EditorHeaderScreen} />
        <Stack.Screen name="EditorItems" component={EditorItemsScreen} />
        <Stack.Screen name="EditorLine" component={EditorLineScreen} />
        <Stack.Screen name="QuickEntry" component={QuickEntryScreen} />
        <Stack.Screen name="PasteOrder" component={PasteOrderScreen} />

        {/* Checkout and transactions */}
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Payment" component={PaymentScreen} />
        {/* A stroke must not start the swipe back. */}
        <Stack.Screen
          name="Signature"
          component={SignatureScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />

        {/* Settings and administration */}
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="Administration" component={AdministrationScreen} />
        <Stack.Screen name="ErpConnection" component={ErpConnectionScreen} />
        <Stack.Screen name="ErpConnectionForm" component={ErpConnectionFormScreen} />
        <Stack.Screen name="Users" component={UsersScreen} />
        <Stack.Screen name="NewUser" component={NewUserScreen} />
        <Stack.Screen name="EditUser" component={EditUserScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="CompanySettings" component={CompanySettingsScreen} />
        <Stack.Screen name="Submissions" component={SubmissionsScreen} />
        <Stack.Screen name="CardPayments" component={CardPaymentsScreen} />
        <Stack.Screen name="Signatures" component={SignaturesScreen} />
        <Stack.Screen name="SignatureDetail" component={SignatureDetailScreen} />
        <Stack.Screen name="AuditLog" component={AuditLogScreen} />
      </Stack.Navigator>
      <FirstRunRedirect />
      <CustomerRequestHost />
      <SyncSheet />
    </NavigationContainer>
  );
}
