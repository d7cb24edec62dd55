CREATE TABLE `card_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`transactionLocalId` text NOT NULL,
	`amount` text NOT NULL,
	`status` text NOT NULL,
	`lastFourDigits` text NOT NULL,
	`message` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `card_payments_by_transaction_local_id` ON `card_payments` (`transactionLocalId`);--> statement-breakpoint
CREATE TABLE `company_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`checkCredit` integer NOT NULL,
	`warnDuplicateItems` integer NOT NULL,
	`allowPrintEmail` integer NOT NULL,
	`requireWarehouse` integer NOT NULL,
	`requireSignature` integer NOT NULL,
	`shipDays` integer NOT NULL,
	`defaultTaxSchedule` text NOT NULL,
	`defaultTermsCode` text NOT NULL,
	`defaultPriceLevel` text NOT NULL,
	`cashPaymentType` text NOT NULL,
	`checkPaymentType` text NOT NULL,
	`cardPaymentType` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`userName` text NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`permissions` text NOT NULL,
	`allowedCustomerIds` text,
	`salespersonCode` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`customerId` text NOT NULL,
	`name` text NOT NULL,
	`title` text NOT NULL,
	`phone` text NOT NULL,
	`email` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `contacts_by_customer_id` ON `contacts` (`customerId`);--> statement-breakpoint
CREATE INDEX `contacts_by_name` ON `contacts` ("name" collate nocase);--> statement-breakpoint
CREATE TABLE `customer_balances` (
	`id` text PRIMARY KEY NOT NULL,
	`creditLimit` text NOT NULL,
	`isOnCreditHold` integer NOT NULL,
	`balance` text NOT NULL,
	`pastDue` text NOT NULL,
	`agingCurrent` text NOT NULL,
	`aging30` text NOT NULL,
	`aging60` text NOT NULL,
	`aging90` text NOT NULL,
	`agingOver` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `customer_sales` (
	`id` text PRIMARY KEY NOT NULL,
	`salesPeriod` text NOT NULL,
	`salesYtd` text NOT NULL,
	`salesLytd` text NOT NULL,
	`months` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`division` text NOT NULL,
	`number` text NOT NULL,
	`name` text NOT NULL,
	`address1` text NOT NULL,
	`address2` text NOT NULL,
	`city` text NOT NULL,
	`state` text NOT NULL,
	`zip` text NOT NULL,
	`country` text NOT NULL,
	`phone` text NOT NULL,
	`email` text NOT NULL,
	`taxSchedule` text NOT NULL,
	`termsCode` text NOT NULL,
	`priceLevel` text NOT NULL,
	`salespersonCode` text NOT NULL,
	`primaryShipToCode` text NOT NULL,
	`discountPct` text NOT NULL,
	`status` text NOT NULL,
	`nationalAccountId` text,
	`localId` text
);
--> statement-breakpoint
CREATE INDEX `customers_by_name` ON `customers` ("name" collate nocase);--> statement-breakpoint
CREATE INDEX `customers_by_national_account_id` ON `customers` (`nationalAccountId`);--> statement-breakpoint
CREATE INDEX `customers_by_price_level` ON `customers` (`priceLevel`);--> statement-breakpoint
CREATE INDEX `customers_by_local_id` ON `customers` (`localId`) WHERE "customers"."localId" is not null;--> statement-breakpoint
CREATE TABLE `purchase_history` (
	`id` text PRIMARY KEY NOT NULL,
	`customerId` text NOT NULL,
	`itemCode` text NOT NULL,
	`purchaseCount` integer NOT NULL,
	`lastDate` text NOT NULL,
	`lastQty` text NOT NULL,
	`lastUnitPrice` text NOT NULL,
	`usualQty` text NOT NULL,
	`intervalDays` integer,
	`dueDate` text,
	`lastSuggestionDate` text
);
--> statement-breakpoint
CREATE INDEX `purchase_history_by_customer_id` ON `purchase_history` (`customerId`);--> statement-breakpoint
CREATE INDEX `purchase_history_by_due_date` ON `purchase_history` (`dueDate`);--> statement-breakpoint
CREATE TABLE `ship_tos` (
	`id` text PRIMARY KEY NOT NULL,
	`customerId` text NOT NULL,
	`code` text NOT NULL,
	`name` text NOT NULL,
	`address1` text NOT NULL,
	`address2` text NOT NULL,
	`city` text NOT NULL,
	`state` text NOT NULL,
	`zip` text NOT NULL,
	`country` text NOT NULL,
	`phone` text NOT NULL,
	`warehouse` text NOT NULL,
	`taxSchedule` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `ship_tos_by_customer_id` ON `ship_tos` (`customerId`);--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`number` text NOT NULL,
	`customerId` text NOT NULL,
	`billToCustomerId` text NOT NULL,
	`status` text NOT NULL,
	`date` text NOT NULL,
	`dueDate` text,
	`po` text NOT NULL,
	`shipToCode` text NOT NULL,
	`warehouse` text NOT NULL,
	`salespersonCode` text NOT NULL,
	`orderNumber` text,
	`subtotal` text NOT NULL,
	`discount` text NOT NULL,
	`tax` text NOT NULL,
	`freight` text NOT NULL,
	`total` text NOT NULL,
	`balance` text NOT NULL,
	`localId` text,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `documents_by_customer_id` ON `documents` (`customerId`);--> statement-breakpoint
CREATE INDEX `documents_by_bill_to_customer_id` ON `documents` (`billToCustomerId`);--> statement-breakpoint
CREATE INDEX `open_orders_by_date` ON `documents` (`date`,`number`,`dueDate`,`kind`,`status`,`total`,`balance`,`po`,`customerId`) WHERE kind in ('order', 'quote');--> statement-breakpoint
CREATE INDEX `open_orders_by_due_date` ON `documents` (`dueDate`,`number`,`date`,`kind`,`status`,`total`,`balance`,`po`,`customerId`) WHERE kind in ('order', 'quote');--> statement-breakpoint
CREATE INDEX `open_invoices_by_due_date` ON `documents` (`dueDate`,`number`,`date`,`kind`,`status`,`total`,`balance`,`po`,`customerId`) WHERE kind in ('invoice', 'creditMemo') and status <> 'paid';--> statement-breakpoint
CREATE INDEX `paid_invoices_by_date` ON `documents` (`date`,`number`,`dueDate`,`kind`,`status`,`total`,`balance`,`po`,`customerId`) WHERE status = 'paid';--> statement-breakpoint
CREATE TABLE `hotlist_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`hotlistId` text NOT NULL,
	`operation` text NOT NULL,
	`kind` text,
	`name` text,
	`memberId` text
);
--> statement-breakpoint
CREATE TABLE `hotlists` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`memberIds` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `item_aliases` (
	`id` text PRIMARY KEY NOT NULL,
	`itemCode` text NOT NULL,
	`alias` text NOT NULL,
	`customerId` text
);
--> statement-breakpoint
CREATE INDEX `item_aliases_by_item_code` ON `item_aliases` (`itemCode`);--> statement-breakpoint
CREATE INDEX `item_aliases_by_alias` ON `item_aliases` ("alias" collate nocase);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`description` text NOT NULL,
	`extendedDescription` text NOT NULL,
	`type` text NOT NULL,
	`productLine` text NOT NULL,
	`priceCode` text NOT NULL,
	`taxClass` text NOT NULL,
	`unit` text NOT NULL,
	`priceBase` text NOT NULL,
	`srp` text NOT NULL,
	`defaultWarehouse` text NOT NULL,
	`isInactive` integer NOT NULL,
	`isDropShip` integer NOT NULL,
	`isDiscountable` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `items_by_description` ON `items` ("description" collate nocase);--> statement-breakpoint
CREATE TABLE `price_level_overrides` (
	`id` text PRIMARY KEY NOT NULL,
	`customerId` text NOT NULL,
	`productLine` text NOT NULL,
	`priceLevel` text NOT NULL,
	`startDate` text,
	`endDate` text
);
--> statement-breakpoint
CREATE INDEX `price_level_overrides_by_customer_id` ON `price_level_overrides` (`customerId`);--> statement-breakpoint
CREATE TABLE `price_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`scope` text NOT NULL,
	`customerId` text,
	`priceLevel` text,
	`itemCode` text,
	`productLine` text,
	`priceCode` text,
	`method` text NOT NULL,
	`value` text NOT NULL,
	`breakQty` text NOT NULL,
	`startDate` text,
	`endDate` text
);
--> statement-breakpoint
CREATE INDEX `price_rules_by_item_code` ON `price_rules` (`itemCode`,`customerId`);--> statement-breakpoint
CREATE INDEX `price_rules_by_price_level` ON `price_rules` (`priceLevel`) WHERE "price_rules"."priceLevel" is not null;--> statement-breakpoint
CREATE TABLE `purchase_controls` (
	`id` text PRIMARY KEY NOT NULL,
	`customerId` text,
	`state` text,
	`itemCode` text,
	`productLine` text
);
--> statement-breakpoint
CREATE INDEX `purchase_controls_by_customer_id` ON `purchase_controls` (`customerId`,`state`);--> statement-breakpoint
CREATE TABLE `warehouse_quantities` (
	`id` text PRIMARY KEY NOT NULL,
	`itemCode` text NOT NULL,
	`warehouse` text NOT NULL,
	`onHand` text NOT NULL,
	`onOrder` text NOT NULL,
	`committed` text NOT NULL,
	`backOrdered` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `warehouse_quantities_by_item_code` ON `warehouse_quantities` (`itemCode`);--> statement-breakpoint
CREATE TABLE `extra_fields` (
	`id` text PRIMARY KEY NOT NULL,
	`customerId` text,
	`itemCode` text,
	`label` text NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `extra_fields_by_customer_id` ON `extra_fields` (`customerId`,`itemCode`);--> statement-breakpoint
CREATE TABLE `memos` (
	`id` text PRIMARY KEY NOT NULL,
	`customerId` text,
	`itemCode` text,
	`title` text NOT NULL,
	`text` text NOT NULL,
	`autoDisplay` text NOT NULL,
	`reminderStartDate` text,
	`reminderEndDate` text,
	`expirationDate` text
);
--> statement-breakpoint
CREATE INDEX `memos_by_customer_id` ON `memos` (`customerId`,`itemCode`);--> statement-breakpoint
CREATE TABLE `pending_customers` (
	`localId` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`version` integer NOT NULL,
	`sentVersion` integer DEFAULT 0 NOT NULL,
	`isCancelled` integer DEFAULT false NOT NULL,
	`isInReview` integer DEFAULT false NOT NULL,
	`resultRevision` integer DEFAULT 0 NOT NULL,
	`erpNumber` text,
	`errorCode` text,
	`errorText` text,
	`errorParams` text DEFAULT '{}' NOT NULL,
	`savedAt` text NOT NULL,
	`sentAt` text,
	`syncedAt` text,
	`name` text NOT NULL,
	`address1` text NOT NULL,
	`address2` text NOT NULL,
	`city` text NOT NULL,
	`addressState` text NOT NULL,
	`zip` text NOT NULL,
	`country` text NOT NULL,
	`phone` text NOT NULL,
	`email` text NOT NULL,
	`salespersonCode` text NOT NULL,
	`taxSchedule` text NOT NULL,
	`termsCode` text NOT NULL,
	`priceLevel` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `erp_options` (
	`id` text PRIMARY KEY NOT NULL,
	`priceDecimals` integer NOT NULL,
	`purchaseControlMode` text NOT NULL,
	`purchaseControlBasis` text NOT NULL,
	`canCreateInvoices` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payment_terms` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`daysBeforeDue` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `salespeople` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tax_schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`rates` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `warehouses` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stale_rows` (
	`tableName` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`tableName`, `id`)
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`lastSyncAt` text,
	`lastFullSyncAt` text,
	`erpRefreshedAt` text
);
--> statement-breakpoint
CREATE TABLE `signatures` (
	`id` text PRIMARY KEY NOT NULL,
	`customerId` text NOT NULL,
	`transactionLocalId` text,
	`orderNumber` text,
	`signerName` text NOT NULL,
	`signedAt` text NOT NULL,
	`signedTotal` text NOT NULL,
	`pngBase64` text NOT NULL,
	`state` text NOT NULL,
	`errorCode` text
);
--> statement-breakpoint
CREATE INDEX `signatures_by_state` ON `signatures` (`state`);--> statement-breakpoint
CREATE INDEX `signatures_by_order_number` ON `signatures` (`orderNumber`);--> statement-breakpoint
CREATE INDEX `signatures_by_transaction_local_id` ON `signatures` (`transactionLocalId`);--> statement-breakpoint
CREATE TABLE `transactions` (
	`localId` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`version` integer NOT NULL,
	`sentVersion` integer DEFAULT 0 NOT NULL,
	`isCancelled` integer DEFAULT false NOT NULL,
	`isInReview` integer DEFAULT false NOT NULL,
	`resultRevision` integer DEFAULT 0 NOT NULL,
	`erpNumber` text,
	`errorCode` text,
	`errorText` text,
	`errorParams` text DEFAULT '{}' NOT NULL,
	`savedAt` text NOT NULL,
	`sentAt` text,
	`syncedAt` text,
	`type` text NOT NULL,
	`customerId` text NOT NULL,
	`customerName` text NOT NULL,
	`shipToCode` text NOT NULL,
	`salespersonCode` text NOT NULL,
	`warehouse` text NOT NULL,
	`orderDate` text NOT NULL,
	`shipDate` text NOT NULL,
	`po` text NOT NULL,
	`comment` text NOT NULL,
	`discountPct` text NOT NULL,
	`freight` text NOT NULL,
	`quoteNumber` text,
	`confirmationEmail` text,
	`lines` text NOT NULL,
	`payment` text,
	`signature` text,
	`totals` text NOT NULL,
	`isEstimate` integer NOT NULL,
	`language` text NOT NULL,
	`overrideCredit` integer DEFAULT false NOT NULL,
	`bookedTotal` text,
	`priceChanges` text DEFAULT '[]' NOT NULL,
	`isPulled` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transactions_by_state` ON `transactions` (`state`,`isPulled`);--> statement-breakpoint
CREATE INDEX `transactions_by_customer_id` ON `transactions` (`customerId`,`isPulled`);--> statement-breakpoint
CREATE INDEX `transactions_by_saved_at` ON `transactions` (`savedAt`);--> statement-breakpoint
CREATE INDEX `transactions_by_urgency` ON `transactions` (case state when 'failed' then 0 when 'hold' then 1 when 'draft' then 2 else 3 end,"savedAt" desc);